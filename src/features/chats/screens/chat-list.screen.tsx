import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { ListRow } from '@/components/list-row/list-row';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { SearchButton } from '@/components/search-field/search-field';
import { getChatTitle } from '@/domains/chats/chat-title';
import { useGetUnreadCountQuery, useListChatsInfiniteQuery } from '@/domains/chats/chats.service';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

export function ChatListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListChatsInfiniteQuery({});
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;

  function startChat() {
    navigation.navigate('NewChat');
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('chats.list.title')}
          subtitle={unreadCount > 0 ? t('chats.list.unreadMessages', { count: unreadCount }) : t('chats.list.subtitle')}
          actions={<IconButton icon="create-outline" variant="filled" label={t('chats.newChat')} onPress={startChat} />}
        />
      }
    >
      <ScreenToolbar>
        <SearchButton placeholder={t('chats.list.search')} onPress={() => navigation.navigate('MessageSearch')} />
      </ScreenToolbar>
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={{
          icon: 'chatbubbles',
          title: t('chats.list.emptyTitle'),
          description: t('chats.list.emptyDescription'),
          action: { label: t('chats.list.startChat'), onPress: startChat },
        }}
        renderItem={({ item }) => (
          <ListRow
            title={getChatTitle(item)}
            subtitle={item.lastMessage?.text}
            leading={<ChatAvatar chat={item} />}
            onPress={() => navigation.navigate('Conversation', { chatId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
