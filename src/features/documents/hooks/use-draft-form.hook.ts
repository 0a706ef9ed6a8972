import dayjs from 'dayjs';
import { z } from 'zod';

import { MAX_DEADLINE_DAYS, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/domains/documents/document-limits';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { useLatestDefaultValues } from '@/infrastructure/forms/use-latest-default-values.hook';
import { i18n } from '@/infrastructure/i18n/i18n';

import { useUpdateDraftMutation } from '../services/signing.service';

const draftSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: MAX_TITLE_LENGTH }),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  deadline: z
    .string()
    .refine((day) => !dayjs(day).isBefore(dayjs(), 'day') && dayjs(day).diff(dayjs(), 'day') < MAX_DEADLINE_DAYS, {
      error: () => i18n.t('documents.draft.invalidDeadline'),
    })
    .nullable(),
});

/** The title, note and deadline of a draft. `onSaved` runs as part of the submission, so its rejection shows too. */
export function useDraftForm(draft: DocumentDetail, onSaved: () => Promise<unknown>) {
  const [updateDraft] = useUpdateDraftMutation();
  const defaultValues = { title: draft.title, note: draft.note, deadline: draft.deadline };

  const form = useApiForm({
    schema: draftSchema,
    defaultValues,
    onSubmit: async (values): Promise<void> => {
      await updateDraft({ documentId: draft.id, ...values }).unwrap();
      form.reset(values, { keepIsSubmitted: true });
      await onSaved();
    },
  });
  useLatestDefaultValues(form, defaultValues);

  return form;
}
