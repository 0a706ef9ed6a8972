import type { Translation } from '../../translation.types';
import type * as en from '../en/privacy';

export const privacy: Translation<typeof en.privacy> = {};

export const privacyErrors: Translation<typeof en.privacyErrors> = {};
