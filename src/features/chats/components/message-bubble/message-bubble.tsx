import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Touchable } from '@/components/touchable/touchable';
import type { RepliedMessage } from '@/infrastructure/api/generated/schema';
import { formatTime } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { DeliveryIcon, type DeliveryStatus } from './delivery-icon';
import { createMessageBubbleStyles } from './message-bubble.styles';
import { MessageText } from './message-text';
import { ReplyPreview } from '../reply-preview/reply-preview';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;
const ICON_LENGTH = 3;

interface MessageBubbleProps {
  text: string;
  time: string;
  /** Set for the user's own messages, which have the filled bubble. */
  deliveryStatus?: DeliveryStatus;
  senderName?: string;
  isEdited?: boolean;
  isForwarded?: boolean;
  replyTo: RepliedMessage | null;
  onPressReply: (sequence: number) => void;
  attachment?: ReactNode;
  action?: ReactNode;
}

export function MessageBubble({
  text,
  time,
  deliveryStatus,
  senderName,
  isEdited,
  isForwarded,
  replyTo,
  onPressReply,
  attachment,
  action,
}: MessageBubbleProps) {
  const styles = useThemedStyles(createMessageBubbleStyles);
  const { t } = useTranslation();
  const isOwn = deliveryStatus !== undefined;
  const mutedColor = isOwn ? 'onFillMuted' : 'mutedText';
  const timeText = isEdited ? t('chats.message.editedAt', { time: formatTime(time) }) : formatTime(time);
  // The time shares the text's last line, unless that line ends on the left.
  const isTimeInline = text !== '' && !RIGHT_TO_LEFT_PATTERN.test(text);

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.incoming, Boolean(attachment) && styles.withAttachment]}>
      {senderName ? (
        <AppText variant="secondary" weight="semibold" color="primary" numberOfLines={1}>
          {senderName}
        </AppText>
      ) : null}
      {isForwarded && (
        <AppText variant="caption" weight="italic" color={mutedColor}>
          {t('chats.message.forwarded')}
        </AppText>
      )}
      {replyTo && (
        <Touchable onPress={() => onPressReply(replyTo.sequence)}>
          <ReplyPreview message={replyTo} isOnFill={isOwn} />
        </Touchable>
      )}
      {attachment}
      <View>
        {text !== '' && (
          <MessageText
            text={text}
            isOnFill={isOwn}
            reservedLength={isTimeInline ? timeText.length + (isOwn ? ICON_LENGTH : 1) : 0}
          />
        )}
        <View style={[styles.footer, isTimeInline && styles.inlineFooter]}>
          <AppText variant="caption" color={mutedColor} style={styles.time}>
            {timeText}
          </AppText>
          {deliveryStatus && <DeliveryIcon status={deliveryStatus} color={mutedColor} size={14} />}
        </View>
      </View>
      {action}
    </View>
  );
}

export function DeletedMessageBubble() {
  const styles = useThemedStyles(createMessageBubbleStyles);
  const { t } = useTranslation();

  return (
    <View style={[styles.bubble, styles.deleted]}>
      <AppText weight="italic" color="mutedText">
        {t('chats.message.deleted')}
      </AppText>
    </View>
  );
}
