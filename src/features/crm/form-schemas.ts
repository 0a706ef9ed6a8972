import { z } from 'zod';

import { createMoneySchema } from '@/domains/money/money-schema';
import type { Currency, TaskClient, TaskDeal } from '@/infrastructure/api/generated/schema';
import { createTextSchema, emailSchema } from '@/infrastructure/forms/field-schemas';
import { i18n } from '@/infrastructure/i18n/i18n';

import { DEAL_STAGES } from './deal-stages';
import { formatCalendarDate } from './due-dates';

export const MAX_NAME_LENGTH = 120;
const MAX_PHONE_LENGTH = 40;
const MIN_PHONE_DIGIT_COUNT = 3;

const nameSchema = createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH });
const notesSchema = createTextSchema({ maxLength: 4000 });

function isPhoneNumber(text: string): boolean {
  return (text.match(/\p{Nd}/gu)?.length ?? 0) >= MIN_PHONE_DIGIT_COUNT;
}

export const clientSchema = z.object({
  name: nameSchema,
  company: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  email: z
    .string()
    .trim()
    .refine((email) => email === '' || emailSchema.safeParse(email).success, {
      error: () => i18n.t('fieldErrors.email'),
    }),
  phone: createTextSchema({ maxLength: MAX_PHONE_LENGTH }).refine((phone) => phone === '' || isPhoneNumber(phone), {
    error: () => i18n.t('crm.clients.invalidPhone'),
  }),
  notes: notesSchema,
});

export function createDealSchema(currencies: Currency[]) {
  return z
    .object({
      title: nameSchema,
      client: z.custom<TaskClient | null>().refine(Boolean, { error: () => i18n.t('crm.deals.clientRequired') }),
      amount: createMoneySchema(currencies, { isOptional: true }),
      stage: z.enum(DEAL_STAGES),
      dueDate: z.date().nullable(),
      notes: notesSchema,
    })
    .transform(({ client, amount, dueDate, ...fields }) => ({
      ...fields,
      ...amount,
      clientId: client?.id ?? '',
      dueDate: dueDate && formatCalendarDate(dueDate),
    }));
}

export interface TaskLink {
  client: TaskClient | null;
  deal: TaskDeal | null;
}

export const taskSchema = z
  .object({ title: nameSchema, dueAt: z.date(), link: z.custom<TaskLink>() })
  .transform(({ title, dueAt, link }) => ({
    title,
    dueAt: dueAt.toISOString(),
    clientId: link.client?.id ?? null,
    dealId: link.deal?.id ?? null,
  }));
