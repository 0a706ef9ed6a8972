import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { IconButton } from '@/components/icon-button/icon-button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import type { QueuedAttachment } from '@/domains/chats/outbox.slice';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createPendingAttachmentsStyles } from './pending-attachments.styles';

interface PendingAttachmentsProps {
  attachments: QueuedAttachment[];
  onRemove: (index: number) => void;
}

/** The picked files that the next message will carry. */
export function PendingAttachments({ attachments, onRemove }: PendingAttachmentsProps) {
  const styles = useThemedStyles(createPendingAttachmentsStyles);
  const { t } = useTranslation();
  if (attachments.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {attachments.map(({ type, file }, index) => (
        <View key={file.uri} style={styles.attachment}>
          {type === 'photo' ? (
            <Image accessibilityLabel="" source={file.uri} style={styles.photo} />
          ) : (
            <IconTile icon="document-text" />
          )}
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={1}>
              {file.name}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {formatFileSize(file.sizeBytes)}
            </AppText>
          </View>
          <IconButton
            icon="close"
            variant="muted"
            label={t('chats.composer.removeFile', { name: file.name })}
            onPress={() => onRemove(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
