import { useTranslation } from 'react-i18next';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Touchable } from '@/components/touchable/touchable';
import { getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import { PdfThumbnail } from '@/domains/pdf/components/pdf-thumbnail/pdf-thumbnail';
import type { Attachment } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { FileSummary } from './file-summary';
import { createMessageAttachmentStyles } from './message-attachment.styles';
import { useOpenAttachment } from '../../hooks/use-open-attachment.hook';
import { describeAttachment } from '../../services/message-descriptions';
import { isPhoto, isReadablePdf } from '../../services/message-rules';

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
