import dayjs from 'dayjs';
import { type ReactNode, useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Card } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { DateTimeField } from '@/components/date-time-field/date-time-field';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { FormTextField } from '@/components/text-field/text-field';
import { useToast } from '@/components/toast/toast-provider';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { playSuccessHaptic } from '@/infrastructure/device/haptics';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useDraftForm } from '../../hooks/use-draft-form.hook';
import { useDeleteDraftMutation, useSendDocumentMutation } from '../../services/signing.service';
import { DocumentHeading } from '../document-heading/document-heading';
import { DraftSigners } from '../draft-signers/draft-signers';
import { FieldPlacementRow } from '../field-placement-row/field-placement-row';

export function DraftEditor({ draft, retryBanner }: { draft: DocumentDetail; retryBanner: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const [sendDocument, sending] = useSendDocumentMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const sendsAfterSavingRef = useRef(false);

  const form = useDraftForm(draft, async () => {
    if (!sendsAfterSavingRef.current) return showSuccess(t('common.saved'));
    await sendDocument({ documentId: draft.id }).unwrap();
    playSuccessHaptic();
    showSuccess(t('documents.draft.sent'));
  });

  function submitDraft({ sendsAfterSaving }: { sendsAfterSaving: boolean }) {
    sendsAfterSavingRef.current = sendsAfterSaving;
    form.submitForm();
  }

  async function deleteAndLeave() {
    await deleteDraft({ documentId: draft.id }).unwrap();
    showSuccess(t('documents.draft.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      background="grouped"
      header={
        <StackHeader
          title={t('documents.draft.title')}
          actions={
            <IconButton
              icon="trash-outline"
              label={t('documents.draft.delete')}
              onPress={() => setIsDeletionOpen(true)}
            />
          }
        />
      }
      footer={
        <ScreenFooter
          secondaryAction={
            form.isDirty && (
              <Button
                variant="secondary"
                label={t('common.save')}
                isDisabled={form.isSubmitting}
                onPress={() => submitDraft({ sendsAfterSaving: false })}
              />
            )
          }
          primaryAction={
            <Button
              label={t('documents.draft.send')}
              isDisabled={draft.signers.length === 0}
              isLoading={form.isSubmitting || sending.isLoading}
              onPress={() => submitDraft({ sendsAfterSaving: true })}
            />
          }
        >
          <InlineError message={form.errorMessage} />
        </ScreenFooter>
      }
    >
      {retryBanner}
      <ScreenScrollView>
        <Card>
          <DocumentHeading document={draft} title={draft.attachment.fileName} />
          <FormTextField control={form.control} name="title" label={t('documents.draft.titleField')} />
        </Card>
        <DraftSigners draft={draft} />
        <FieldPlacementRow document={draft} />
        <Section title={t('documents.draft.optional')}>
          <Card>
            <FormTextField
              control={form.control}
              name="note"
              label={t('documents.draft.note')}
              placeholder={t('documents.draft.notePlaceholder')}
              multiline
            />
            <Controller
              control={form.control}
              name="deadline"
              render={({ field, fieldState }) => (
                <DateTimeField
                  mode="date"
                  label={t('documents.draft.deadline')}
                  hint={t('documents.draft.deadlineHint')}
                  errorMessage={fieldState.error?.message}
                  minimumDate={new Date()}
                  value={field.value ? dayjs(field.value).toDate() : null}
                  onChange={(date) => field.onChange(dayjs(date).format('YYYY-MM-DD'))}
                  onClear={() => field.onChange(null)}
                />
              )}
            />
          </Card>
        </Section>
        <AppText variant="secondary" color="mutedText" align="center">
          {t('documents.draft.sendingNote')}
        </AppText>
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !isDeletionOpen} />
      <ConfirmSheet
        isOpen={isDeletionOpen}
        title={t('documents.draft.deleteTitle')}
        description={t('documents.draft.deleteDescription', { title: draft.title })}
        confirmLabel={t('documents.draft.delete')}
        onConfirm={deleteAndLeave}
        onClose={() => setIsDeletionOpen(false)}
      />
    </Screen>
  );
}
