import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet/action-sheet';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { useToast } from '@/components/toast/toast-provider';
import { messageDequeued, type OutboxMessage } from '@/domains/chats/outbox.slice';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Message } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import type { ComposerSubject } from '../../hooks/use-composer.hook';
import { useOpenAttachment } from '../../hooks/use-open-attachment.hook';
import { useDeleteMessageMutation } from '../../services/conversation.service';
import { canEditMessage } from '../../services/message-rules';
import { ReplyPreview } from '../reply-preview/reply-preview';

interface MessageMenuProps {
  message: Message | OutboxMessage;
  isOpen: boolean;
  canWrite: boolean;
  onClose: () => void;
  onCompose: (subject: ComposerSubject) => void;
}

export function MessageMenu({ message, isOpen, canWrite, onClose, onCompose }: MessageMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const userId = useCurrentUser().id;
  const { shareAttachment } = useOpenAttachment();
  const [deleteMessage] = useDeleteMessageMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const copyAction: SheetAction | false = message.text !== '' && {
    label: t('common.copy'),
    icon: 'copy-outline',
    onPress: () => void setStringAsync(message.text).then(() => toast.showSuccess(t('common.copied'))),
  };

  if ('queuedAt' in message) {
    const discardMessage = () => dispatch(messageDequeued(message.clientKey));
    return (
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          copyAction,
          { label: t('common.discard'), icon: 'trash-outline', isDestructive: true, onPress: discardMessage },
        ]}
      />
    );
  }

  const { id: messageId, attachment } = message;
  const isOwn = message.sender.id === userId;

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          canWrite && {
            label: t('chats.message.reply'),
            icon: 'arrow-undo-outline',
            onPress: () => onCompose({ mode: 'reply', message }),
          },
          copyAction,
          canWrite &&
            canEditMessage(message, userId) && {
              label: t('common.edit'),
              icon: 'pencil-outline',
              onPress: () => onCompose({ mode: 'edit', message }),
            },
          {
            label: t('chats.message.forward'),
            icon: 'arrow-redo-outline',
            onPress: () => navigation.navigate('ForwardMessage', { messageId }),
          },
          attachment !== null && {
            label: t('common.share'),
            icon: 'share-outline',
            onPress: () => shareAttachment(attachment),
          },
          !isOwn && {
            label: t('chats.message.report'),
            icon: 'flag-outline',
            onPress: () => navigation.navigate('Report', { targetType: 'message', targetId: messageId }),
          },
          isOwn && {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
      >
        <ReplyPreview message={message} />
      </ActionSheet>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={t('chats.message.deleteTitle')}
        description={t(attachment ? 'chats.message.deleteWithFileDescription' : 'chats.message.deleteDescription')}
        confirmLabel={t('chats.message.deleteForEveryone')}
        onConfirm={() => deleteMessage(messageId).unwrap()}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
