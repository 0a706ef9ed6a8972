import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { FormTextField } from '@/components/text-field/text-field';
import type { QuickReply } from '@/infrastructure/api/generated/schema';
import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';

import { MAX_MESSAGE_LENGTH } from '../../services/message-rules';
import { useDeleteQuickReplyMutation, useSaveQuickReplyMutation } from '../../services/quick-replies.service';

const quickReplySchema = z.object({ text: createTextSchema({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH }) });

/** A new quick reply has empty text. */
export type QuickReplyDraft = Omit<QuickReply, 'id'>;

interface QuickReplyFormProps {
  draft: QuickReplyDraft;
  typedText: string;
  onTextChange: (text: string) => void;
  onDone: () => void;
}

export function QuickReplyForm({ draft: { clientKey, text }, typedText, onTextChange, onDone }: QuickReplyFormProps) {
  const { t } = useTranslation();
  const [saveQuickReply] = useSaveQuickReplyMutation();
  const [deleteQuickReply] = useDeleteQuickReplyMutation();

  const form = useApiForm({
    schema: quickReplySchema,
    defaultValues: { text: typedText },
    onSubmit: (values) =>
      saveQuickReply({ clientKey, ...values })
        .unwrap()
        .then(onDone),
  });
  const deletion = useAsyncAction(
    () => deleteQuickReply(clientKey).unwrap().then(onDone),
    (error) => form.setError('root', { message: getErrorMessage(error) }),
  );

  const fieldText = useWatch({ control: form.control, name: 'text' });
  useEffect(() => onTextChange(fieldText), [fieldText, onTextChange]);

  return (
    <>
      <FormTextField control={form.control} name="text" label={t('chats.quickReplies.text')} multiline autoFocus />
      <InlineError message={form.errorMessage} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onDone} />
      {text !== '' && (
        <Button
          variant="text"
          label={t('chats.quickReplies.delete')}
          isLoading={deletion.isRunning}
          onPress={deletion.run}
        />
      )}
    </>
  );
}
