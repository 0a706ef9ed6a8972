import { z } from 'zod';

import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { i18n } from '@/infrastructure/i18n/i18n';

export const MAX_QUANTITY = 999;
const MAX_NOTE_LENGTH = 1000;

export const quantitySchema = z
  .string()
  .trim()
  .refine((text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_QUANTITY, {
    error: () => i18n.t('orders.quantityError', { maxQuantity: MAX_QUANTITY }),
  })
  .transform(Number);

export const orderSchema = z.object({
  quantity: quantitySchema,
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});
