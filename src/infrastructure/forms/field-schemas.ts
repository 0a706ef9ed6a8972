import { z } from 'zod';

import { formatNumber } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function createTextSchema({ minLength = 0, maxLength }: { minLength?: number; maxLength: number }) {
  return z
    .string()
    .trim()
    .refine((text) => minLength === 0 || text !== '', { error: () => i18n.t('fieldErrors.blank') })
    .refine((text) => countCharacters(text) >= minLength, {
      error: () => i18n.t('fieldErrors.tooShort', { minLength }),
    })
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t('fieldErrors.tooLong', { maxLength: formatNumber(maxLength) }),
    });
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)*\.[^\s@.]{2,}$/, { error: () => i18n.t('fieldErrors.email') });
