import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { InlineError } from '@/components/inline-error/inline-error';
import { ListRow } from '@/components/list-row/list-row';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { ColumnMapping } from './column-mapping';
import type { UploadedCsv } from './file-step';
import { ImportReview } from './import-review';
import { useImportClientsMutation, usePreviewClientImportMutation } from '../../services/client-csv.service';

/** The column mapping, then the review of what that mapping would import. */
export function PreviewSteps({ csv, onRemoveFile }: { csv: UploadedCsv; onRemoveFile: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [previewImport] = usePreviewClientImportMutation();
  const [importClients] = useImportClientsMutation();
  const [plan, setPlan] = useState(csv.plan);
  const [isReviewing, setIsReviewing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { id: attachmentId, fileName, sizeBytes } = csv.attachment;
  const importRequest = {
    attachmentId,
    hasHeader: plan.hasHeader,
    columnFields: plan.columns.map(({ field }) => field),
  };

  const request = useAsyncAction(
    (sendRequest: () => Promise<void>) => {
      setErrorMessage(undefined);
      return sendRequest();
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  // Going back from the review returns to the columns, which keeps the mapping.
  usePreventRemove(isReviewing && !request.isRunning, () => setIsReviewing(false));

  async function guessColumns(hasHeader: boolean) {
    setPlan(await previewImport({ attachmentId, hasHeader }).unwrap());
  }

  async function showReview() {
    setPlan(await previewImport(importRequest).unwrap());
    setIsReviewing(true);
  }

  async function importAndLeave() {
    const { newCount } = await importClients(importRequest).unwrap();
    toast.showSuccess(t('crm.import.imported', { count: newCount }));
    navigation.goBack();
  }

  const importLabel = plan.newCount > 0 ? t('crm.import.submit', { count: plan.newCount }) : t('crm.import.nothingNew');
  const footer = (
    <ScreenFooter
      primaryAction={
        <Button
          label={isReviewing ? importLabel : t('common.continue')}
          isDisabled={isReviewing && plan.newCount === 0}
          isLoading={request.isRunning}
          onPress={() => request.run(isReviewing ? importAndLeave : showReview)}
        />
      }
      secondaryAction={
        isReviewing && (
          <Button variant="secondary" label={t('crm.import.columns')} onPress={() => setIsReviewing(false)} />
        )
      }
    >
      <InlineError message={errorMessage} />
    </ScreenFooter>
  );

  return (
    <Screen
      background="grouped"
      offlineMessage={t('crm.import.offline')}
      header={<StackHeader title={t(isReviewing ? 'crm.import.reviewTitle' : 'crm.import.mappingTitle')} />}
      footer={footer}
    >
      {/* The key starts each step at its top. */}
      <ScreenScrollView key={String(isReviewing)}>
        <RowGroup>
          <ListRow
            title={fileName}
            subtitle={formatFileSize(sizeBytes)}
            leading={<IconTile icon="document-text" tone="success" />}
            trailing={
              <IconButton icon="close" variant="muted" label={t('crm.import.removeFile')} onPress={onRemoveFile} />
            }
          />
        </RowGroup>
        {isReviewing ? (
          <ImportReview plan={plan} />
        ) : (
          <ColumnMapping
            plan={plan}
            isDisabled={request.isRunning}
            onColumnsChange={(columns) => setPlan({ ...plan, columns })}
            onHasHeaderChange={(hasHeader) => request.run(() => guessColumns(hasHeader))}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
