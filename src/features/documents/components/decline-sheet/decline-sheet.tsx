import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { FormTextField } from '@/components/text-field/text-field';
import { useToast } from '@/components/toast/toast-provider';
import { MAX_DECLINE_REASON_LENGTH } from '@/domains/documents/document-limits';
import { createApiError } from '@/infrastructure/api/api-error';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';

import { useDeclineDocumentMutation } from '../../services/signing.service';

const declineSchema = z.object({ reason: createTextSchema({ minLength: 1, maxLength: MAX_DECLINE_REASON_LENGTH }) });

interface DeclineSheetProps {
  document: DocumentDetail;
  isOpen: boolean;
  onClose: () => void;
}

/** The typed reason outlives a closed sheet, because the form belongs to this component. */
export function DeclineSheet({ document, isOpen, onClose }: DeclineSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [declineDocument] = useDeclineDocumentMutation();

  const form = useApiForm({
    schema: declineSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      if (!document.turn) throw createApiError('document_not_pending', `documentId=${document.id} has no turn.`);
      await declineDocument({ documentId: document.id, requestId: document.turn.requestId, reason }).unwrap();
      onClose();
      showSuccess(t('documents.decline.done'));
    },
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('documents.decline.title')}
      description={t('documents.decline.description')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('documents.decline.reason')}
        placeholder={t('documents.decline.reasonPlaceholder')}
        multiline
      />
      <InlineError message={form.errorMessage} />
      <Button
        variant="danger"
        label={t('documents.decline.confirm')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
