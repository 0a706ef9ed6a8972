import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { messageDequeued, messageRetried, type OutboxMessage } from '@/domains/chats/outbox.slice';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { MessageRowFrame } from './message-row-frame';
import { createQueuedMessageRowStyles } from './queued-message-row.styles';
import { UploadingAttachment } from '../message-attachment/uploading-attachment';
import { MessageBubble } from '../message-bubble/message-bubble';

interface QueuedMessageRowProps {
  message: OutboxMessage;
  onOpenMenu: (message: OutboxMessage) => void;
  onPressReply: (sequence: number) => void;
}

export const QueuedMessageRow = memo(function QueuedMessageRow({
  message,
  onOpenMenu,
  onPressReply,
}: QueuedMessageRowProps) {
  const styles = useThemedStyles(createQueuedMessageRowStyles);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clientKey, attachment, error } = message;
  const isUploading = !error && attachment !== null && attachment.attachmentId === undefined;

  function discardMessage() {
    dispatch(messageDequeued(clientKey));
  }

  return (
    <>
      <MessageRowFrame isOwn startsRun={false} onOpenMenu={() => onOpenMenu(message)}>
        <MessageBubble
          text={message.text}
          time={message.queuedAt}
          deliveryStatus={error ? 'failed' : 'queued'}
          replyTo={message.replyTo}
          onPressReply={onPressReply}
          attachment={attachment && <UploadingAttachment attachment={attachment} clientKey={clientKey} />}
        />
      </MessageRowFrame>
      {error && (
        <AppText role="alert" variant="secondary" color="danger" align="right" style={styles.error}>
          {t('chats.message.notSent', { reason: getErrorMessage(error) })}
        </AppText>
      )}
      <View style={styles.actions}>
        {isUploading && (
          <Button variant="text" isCompact label={t('chats.message.cancelUpload')} onPress={discardMessage} />
        )}
        {error && <Button variant="text" isCompact label={t('common.discard')} onPress={discardMessage} />}
        {error && (
          <Button
            variant="text"
            isCompact
            label={t('common.retry')}
            onPress={() => dispatch(messageRetried(clientKey))}
          />
        )}
      </View>
    </>
  );
});
