import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/chip/chip';
import { TabHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { SearchButton } from '@/components/search-field/search-field';
import { useGetUnreadCountQuery, useListChatsInfiniteQuery } from '@/domains/chats/chats.service';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { ChatRow } from '../components/chat-row/chat-row';

const CATEGORIES = ['all', 'unread', 'groups'] as const;
const EMPTY_STATE_ICONS = { all: 'chatbubbles', unread: 'checkmark-done', groups: 'people' } as const;

export function ChatListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>('all');
  // The full list stays subscribed under a filter, because invalidating an unused query evicts it from the cache.
  const hasChats = flattenPages(useListChatsInfiniteQuery({}).data).length > 0;
  const query = useListChatsInfiniteQuery(category === 'all' ? {} : { category });
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;

  const emptyStateActions = {
    all: { label: t('chats.list.startChat'), onPress: () => navigation.navigate('NewChat') },
    unread: { label: t('chats.list.showAll'), onPress: () => setCategory('all') },
    groups: { label: t('chats.group.new'), onPress: () => navigation.navigate('NewGroup') },
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('chats.list.title')}
          subtitle={unreadCount > 0 ? t('chats.list.unreadMessages', { count: unreadCount }) : t('chats.list.subtitle')}
          actions={
            <IconButton
              icon="create-outline"
              variant="filled"
              label={t('chats.newChat')}
              onPress={() => navigation.navigate('NewChat')}
            />
          }
        />
      }
    >
      <ScreenToolbar>
        <SearchButton placeholder={t('chats.list.search')} onPress={() => navigation.navigate('MessageSearch')} />
      </ScreenToolbar>
      {hasChats && (
        <FilterChips
          options={CATEGORIES.map((value) => ({ value, label: t(`chats.list.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      )}
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={{
          icon: EMPTY_STATE_ICONS[category],
          title: t(`chats.list.empty.${category}.title`),
          description: t(`chats.list.empty.${category}.description`),
          action: emptyStateActions[category],
        }}
        renderItem={({ item }) => <ChatRow chat={item} />}
      />
    </Screen>
  );
}
