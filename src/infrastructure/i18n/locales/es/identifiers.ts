import type { Translation } from '../../translation.types';
import type * as en from '../en/identifiers';

export const identifiers: Translation<typeof en.identifiers> = {};

export const identifiersErrors: Translation<typeof en.identifiersErrors> = {};
