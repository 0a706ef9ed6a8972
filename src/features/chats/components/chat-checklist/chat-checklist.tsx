import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/empty-state/empty-state';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { PagedList } from '@/components/paged-list/paged-list';
import { QueryState } from '@/components/query-state/query-state';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { getChatSubtitle, getChatTitle } from '@/domains/chats/chat-title';
import { useListChatsInfiniteQuery } from '@/domains/chats/chats.service';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import { useSearchChatsQuery } from '@/domains/search/search.service';
import type { ChatLabel } from '@/infrastructure/api/generated/schema';

interface ChatChecklistProps {
  selectedIds: string[];
  onToggle: (chat: ChatLabel) => void;
}

/** The user's chats as checkboxes, under a field that searches them by name. */
export function ChatChecklist({ selectedIds, onToggle }: ChatChecklistProps) {
  const { t } = useTranslation();
  const { query: searchText, fieldProps } = useSearchField();
  const listQuery = useListChatsInfiniteQuery({});
  const searchQuery = useSearchChatsQuery(searchText || skipToken);

  function renderChat(chat: ChatLabel) {
    const rowProps = { title: getChatTitle(chat), leading: <ChatAvatar chat={chat} /> };
    if (chat.peer?.isDeleted) return <ListRow key={chat.id} {...rowProps} titleColor="mutedText" />;

    const isChecked = selectedIds.includes(chat.id);
    return (
      <ListRow
        key={chat.id}
        {...rowProps}
        subtitle={getChatSubtitle(chat)}
        trailing={
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isChecked ? 'primary' : 'mutedText'}
          />
        }
        selection={{ role: 'checkbox', isChecked }}
        onPress={() => onToggle(chat)}
      />
    );
  }

  function renderMatches(chats: ChatLabel[]) {
    return chats.length > 0 ? (
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {chats.map(renderChat)}
      </ScrollView>
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('states.noResultsTitle')}
        description={t('states.noResultsDescription')}
      />
    );
  }

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('search.filters.chatPlaceholder')} {...fieldProps} />
      </ScreenToolbar>
      {searchText ? (
        <QueryState query={searchQuery} skeleton="rows">
          {renderMatches}
        </QueryState>
      ) : (
        <PagedList
          query={listQuery}
          skeleton="rows"
          emptyState={{
            icon: 'chatbubbles',
            title: t('chats.list.empty.all.title'),
            description: t('chats.list.empty.all.description'),
          }}
          renderItem={({ item }) => renderChat(item)}
        />
      )}
    </>
  );
}
