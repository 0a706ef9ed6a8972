import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { getChatSubtitle, getChatTitle } from '@/domains/chats/chat-title';
import { useListChatsInfiniteQuery } from '@/domains/chats/chats.service';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { useSelection } from '../hooks/use-selection.hook';
import { useForwardMessageMutation } from '../services/conversation.service';

const MAX_CHAT_COUNT = 20;

export function ForwardMessageScreen({ navigation, route }: ScreenProps<'ForwardMessage'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useListChatsInfiniteQuery({});
  const { selectedIds, isSelected, toggleItem } = useSelection<Chat>();
  const [clientKey] = useState(randomUUID);
  const [forwardMessage] = useForwardMessageMutation();

  const forwarding = useAsyncAction(async () => {
    await forwardMessage({ messageId: route.params.messageId, clientKey, chatIds: selectedIds }).unwrap();
    toast.showSuccess(t('chats.message.forwarded'));
    navigation.goBack();
  }, toast.showError);

  function toggleChat(chat: Chat) {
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
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={{
          icon: 'chatbubbles',
          title: t('chats.list.empty.all.title'),
          description: t('chats.list.empty.all.description'),
        }}
        renderItem={({ item: chat }) => (
          <ListRow
            title={getChatTitle(chat)}
            subtitle={getChatSubtitle(chat)}
            leading={<ChatAvatar chat={chat} />}
            trailing={
              <Icon
                name={isSelected(chat) ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected(chat) ? 'primary' : 'mutedText'}
              />
            }
            selection={{ role: 'checkbox', isChecked: isSelected(chat) }}
            onPress={() => toggleChat(chat)}
          />
        )}
      />
    </Screen>
  );
}
