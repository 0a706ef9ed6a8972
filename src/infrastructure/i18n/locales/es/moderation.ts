import type { Translation } from '../../translation.types';
import type * as en from '../en/moderation';

export const moderation: Translation<typeof en.moderation> = {};

export const moderationErrors: Translation<typeof en.moderationErrors> = {};
