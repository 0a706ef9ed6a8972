import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { getUserName } from '@/domains/users/user-names';
import type { RepliedMessage } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createReplyPreviewStyles } from './reply-preview.styles';
import { summarizeMessage } from '../../services/message-descriptions';

interface ReplyPreviewProps {
  message: RepliedMessage;
  /** Replaces the sender's name. */
  title?: string;
  isOnFill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ReplyPreview({ message, title, isOnFill, style }: ReplyPreviewProps) {
  const styles = useThemedStyles(createReplyPreviewStyles);
  const { t } = useTranslation();
  const senderName = useCurrentUser().id === message.sender.id ? t('common.you') : getUserName(message.sender);

  return (
    <View style={[styles.preview, isOnFill && styles.onFill, style]}>
      <AppText variant="secondary" weight="semibold" color={isOnFill ? 'onFill' : 'primary'} numberOfLines={1}>
        {title ?? senderName}
      </AppText>
      <AppText variant="secondary" color={isOnFill ? 'onFill' : 'mutedText'} numberOfLines={1}>
        {summarizeMessage(message).text}
      </AppText>
    </View>
  );
}
