import type { Translation } from '../../translation.types';
import type * as en from '../en/search';

export const search: Translation<typeof en.search> = {};

export const searchErrors: Translation<typeof en.searchErrors> = {};
