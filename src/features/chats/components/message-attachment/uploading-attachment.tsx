import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile/icon-tile';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import type { QueuedAttachment } from '@/domains/chats/outbox.slice';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { FileSummary } from './file-summary';
import { createMessageAttachmentStyles } from './message-attachment.styles';
import { selectUploadProgress } from '../../services/upload-progress.slice';

interface UploadingAttachmentProps {
  attachment: QueuedAttachment;
  clientKey: string;
}

export function UploadingAttachment({ attachment: { type, file }, clientKey }: UploadingAttachmentProps) {
  const styles = useThemedStyles(createMessageAttachmentStyles);
  const { t } = useTranslation();
  const progress = useAppSelector((state) => selectUploadProgress(state, clientKey));

  return (
    <>
      {type === 'photo' ? (
        <Image
          accessibilityLabel={t('chats.message.photo')}
          source={file.uri}
          recyclingKey={clientKey}
          style={styles.photo}
        />
      ) : (
        <FileSummary
          leading={<IconTile icon="document-text" />}
          name={file.name}
          details={formatFileSize(file.sizeBytes)}
          isOnFill
        />
      )}
      <ProgressBar label={t('common.uploading')} progress={progress} color="onFill" trackColor="onFillTint" />
    </>
  );
}
