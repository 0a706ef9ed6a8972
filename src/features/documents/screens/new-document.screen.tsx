import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { Screen } from '@/components/screen/screen';
import { Skeleton } from '@/components/skeleton/skeleton';
import { useToast } from '@/components/toast/toast-provider';
import { isTransientError } from '@/infrastructure/api/api-error';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import type { ScreenProps } from '@/navigation/route-params';

import { UploadCard } from '../components/upload-card/upload-card';
import { type DraftOptions, type DraftSource, useDraftCreation } from '../hooks/use-draft-creation.hook';
import { pickPdf } from '../services/pick-pdf';

interface DraftCreationProps {
  source: DraftSource;
  options: DraftOptions;
  onChooseFile: () => void;
  onCancel: () => void;
}

function DraftCreation({ source, options, onChooseFile, onCancel }: DraftCreationProps) {
  const { t } = useTranslation();
  const { progress, error, retry } = useDraftCreation(source, options);

  if (error) {
    const canRetry = isTransientError(error);
    return (
      <EmptyState
        icon={canRetry ? 'cloud-offline' : 'alert-circle'}
        tone={canRetry ? 'warning' : 'danger'}
        title={t(canRetry ? 'documents.upload.failedTitle' : 'documents.upload.refusedTitle')}
        description={getErrorMessage(error)}
        action={
          canRetry
            ? { label: t('common.retry'), onPress: retry }
            : { label: t('documents.upload.chooseAnother'), onPress: onChooseFile }
        }
      />
    );
  }
  if ('attachmentId' in source) return <Skeleton layout="cards" />;
  return <UploadCard file={source} progress={progress} onCancel={onCancel} />;
}

export function NewDocumentScreen({ navigation, route }: ScreenProps<'NewDocument'>) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { attachmentId, file, ...options } = route.params ?? {};
  const [source, setSource] = useState<DraftSource | undefined>(attachmentId ? { attachmentId } : file);

  const fileChoice = useAsyncAction(async () => {
    const pickedFile = await pickPdf();
    if (pickedFile) setSource(pickedFile);
  }, showError);

  return (
    <Screen background="grouped" header={<StackHeader title={t('documents.upload.title')} />}>
      {source ? (
        <DraftCreation
          key={'uri' in source ? source.uri : source.attachmentId}
          source={source}
          options={options}
          onChooseFile={fileChoice.run}
          onCancel={navigation.goBack}
        />
      ) : (
        <EmptyState
          icon="cloud-upload"
          title={t('documents.upload.promptTitle')}
          description={t('documents.upload.promptDescription')}
          action={{ label: t('documents.upload.choose'), onPress: fileChoice.run }}
        />
      )}
    </Screen>
  );
}
