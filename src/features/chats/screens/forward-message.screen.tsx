import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import type { ChatLabel } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { ChatChecklist } from '../components/chat-checklist/chat-checklist';
import { useSelection } from '../hooks/use-selection.hook';
import { useForwardMessageMutation } from '../services/conversation.service';

const MAX_CHAT_COUNT = 20;

export function ForwardMessageScreen({ navigation, route }: ScreenProps<'ForwardMessage'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { selectedIds, isSelected, toggleItem } = useSelection<ChatLabel>();
  const [clientKey] = useState(randomUUID);
  const [forwardMessage] = useForwardMessageMutation();

  const forwarding = useAsyncAction(async () => {
    await forwardMessage({ messageId: route.params.messageId, clientKey, chatIds: selectedIds }).unwrap();
    toast.showSuccess(t('chats.message.forwarded'));
    navigation.goBack();
  }, toast.showError);

  function toggleChat(chat: ChatLabel) {
    if (isSelected(chat) || selectedIds.length < MAX_CHAT_COUNT) toggleItem(chat);
    else toast.showError(t('chats.forward.limit', { maxCount: MAX_CHAT_COUNT }));
  }

  return (
    <Screen
      header={<StackHeader title={t('chats.forward.title')} />}
      footer={
        <ScreenFooter
          primaryAction={
            <Button
              label={t('chats.forward.submit', { count: selectedIds.length })}
              isDisabled={selectedIds.length === 0}
              isLoading={forwarding.isRunning}
              onPress={forwarding.run}
            />
          }
        />
      }
    >
      <ChatChecklist selectedIds={selectedIds} onToggle={toggleChat} />
    </Screen>
  );
}
