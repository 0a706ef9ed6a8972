import { useTranslation } from 'react-i18next';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import type { Message } from '@/infrastructure/api/generated/schema';
import { formatDay } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createSharedFileRowStyles } from './shared-file-row.styles';
import { useOpenAttachment } from '../../hooks/use-open-attachment.hook';
import { describeAttachment } from '../../services/message-descriptions';
import { isPhoto } from '../../services/message-rules';

export function SharedFileRow({ message: { attachment, reference, sentAt } }: { message: Message }) {
  const styles = useThemedStyles(createSharedFileRowStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openAttachment, isDownloading } = useOpenAttachment();

  if (reference) {
    return (
      <ListRow
        title={reference.title}
        subtitle={`${t('chats.info.signatureRequest')} · ${formatDay(sentAt)}`}
        leading={<IconTile icon="create" tone="warning" />}
        onPress={() => navigation.navigate('DocumentDetail', { documentId: reference.id })}
      />
    );
  }
  if (!attachment) return null;

  return (
    <ListRow
      title={attachment.fileName}
      subtitle={
        isDownloading ? t('chats.message.downloading') : `${describeAttachment(attachment)} · ${formatDay(sentAt)}`
      }
      leading={
        isPhoto(attachment) ? (
          <AuthorizedImage path={getAttachmentThumbnailPath(attachment.id)} style={styles.photo} />
        ) : (
          <IconTile icon="document-text" />
        )
      }
      onPress={() => openAttachment(attachment)}
    />
  );
}
