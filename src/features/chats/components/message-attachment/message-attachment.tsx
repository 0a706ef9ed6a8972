import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { Button } from '@/components/button/button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import { Touchable } from '@/components/touchable/touchable';
import { getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import type { QueuedAttachment } from '@/domains/chats/outbox.slice';
import { PdfThumbnail } from '@/domains/pdf/components/pdf-thumbnail/pdf-thumbnail';
import type { Attachment } from '@/infrastructure/api/generated/schema';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { FileSummary } from './file-summary';
import { createMessageAttachmentStyles } from './message-attachment.styles';
import { useOpenAttachment } from '../../hooks/use-open-attachment.hook';
import { describeAttachment } from '../../services/message-descriptions';
import { isPhoto, isReadablePdf } from '../../services/message-rules';
import { selectUploadProgress } from '../../services/upload-progress.slice';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

function getAspectRatio({ width, height }: Attachment): number {
  return Math.min(Math.max((width ?? 1) / (height ?? 1), MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

interface MessageAttachmentProps {
  attachment: Attachment;
  isOnFill: boolean;
}

export function MessageAttachment({ attachment, isOnFill }: MessageAttachmentProps) {
  const styles = useThemedStyles(createMessageAttachmentStyles);
  const { t } = useTranslation();
  const { openAttachment, isDownloading } = useOpenAttachment();

  if (isPhoto(attachment)) {
    return (
      <Touchable aria-label={t('chats.message.photo')} onPress={() => openAttachment(attachment)}>
        <AuthorizedImage
          path={getAttachmentThumbnailPath(attachment.id)}
          style={[styles.photo, { aspectRatio: getAspectRatio(attachment) }]}
        />
      </Touchable>
    );
  }

  return (
    <Touchable onPress={() => openAttachment(attachment)}>
      <FileSummary
        leading={
          isReadablePdf(attachment) ? (
            <PdfThumbnail attachment={attachment} width={40} />
          ) : (
            <IconTile icon="document-text" />
          )
        }
        name={attachment.fileName}
        details={isDownloading ? t('chats.message.downloading') : describeAttachment(attachment)}
        isOnFill={isOnFill}
      />
    </Touchable>
  );
}

export function RequestSignatureButton({ attachmentId, chatId }: { attachmentId: string; chatId: string }) {
  const styles = useThemedStyles(createMessageAttachmentStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="secondary"
      isCompact
      icon="create-outline"
      label={t('chats.message.requestSignature')}
      onPress={() => navigation.navigate('NewDocument', { attachmentId, chatId })}
      style={styles.button}
    />
  );
}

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
