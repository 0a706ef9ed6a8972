import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { EmptyState } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import type { Attachment, ImportPlan } from '@/infrastructure/api/generated/schema';
import { pickDocument } from '@/infrastructure/device/files/file-pickers';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { uploadClientCsv, usePreviewClientImportMutation } from '../../services/client-csv.service';

export interface UploadedCsv {
  attachment: Attachment;
  plan: ImportPlan;
}

export function FileStep({ onUploaded }: { onUploaded: (csv: UploadedCsv) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [previewImport] = usePreviewClientImportMutation();
  const [upload, setUpload] = useState<{ fileName: string; progress: number }>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadAndPreview() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    // Android gives CSV files many media types, and a workbook must be selectable to get its advice.
    const file = await pickDocument();
    if (!file) return;

    const onProgress = (progress: number) => setUpload({ fileName: file.name, progress });
    setErrorMessage(undefined);
    onProgress(0);
    const attachment = await dispatch(uploadClientCsv({ file, signal, onProgress }));
    const plan = await previewImport({ attachmentId: attachment.id }).unwrap();
    if (!signal.aborted) onUploaded({ attachment, plan });
  }

  const selection = useAsyncAction(
    () => uploadAndPreview().finally(() => setUpload(undefined)),
    (error) => setErrorMessage(abortControllerRef.current?.signal.aborted ? undefined : getErrorMessage(error)),
  );

  return (
    <Screen
      offlineMessage={t('crm.import.offline')}
      header={<StackHeader title={t('crm.import.title')} />}
      footer={
        <ScreenFooter
          primaryAction={
            <Button label={t('crm.import.chooseFile')} isLoading={Boolean(upload)} onPress={selection.run} />
          }
          secondaryAction={
            upload && (
              <Button
                variant="secondary"
                label={t('common.cancel')}
                onPress={() => abortControllerRef.current?.abort()}
              />
            )
          }
        >
          {upload && (
            <>
              <AppText variant="secondary" color="mutedText" numberOfLines={1}>
                {upload.fileName}
              </AppText>
              <ProgressBar label={t('common.uploading')} progress={upload.progress} />
            </>
          )}
          <InlineError message={errorMessage} />
        </ScreenFooter>
      }
    >
      <EmptyState
        icon="cloud-upload"
        title={t('crm.import.introTitle')}
        description={t('crm.import.introDescription')}
      />
    </Screen>
  );
}
