import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile/icon-tile';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { getChatSubtitle, getChatTitle } from '@/domains/chats/chat-title';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import { useSearchChatsQuery } from '@/domains/search/search.service';
import type { ChatLabel } from '@/infrastructure/api/generated/schema';

import { OptionList } from '../option-list/option-list';
import { OptionRow } from '../option-row/option-row';

export function ChatOptions({ value, onChange }: { value?: ChatLabel; onChange: (chat?: ChatLabel) => void }) {
  const { t } = useTranslation();
  const { query, fieldProps } = useSearchField();
  const request = useSearchChatsQuery(query);

  return (
    <OptionList
      placeholder={t('search.filters.chatPlaceholder')}
      fieldProps={fieldProps}
      request={request}
      fixedRows={
        <OptionRow
          title={t('search.filters.anyChat')}
          leading={<IconTile icon="chatbubbles-outline" />}
          isSelected={!value}
          onPress={() => onChange(undefined)}
        />
      }
      renderOption={(chat) => (
        <OptionRow
          key={chat.id}
          title={getChatTitle(chat)}
          subtitle={getChatSubtitle(chat)}
          leading={<ChatAvatar chat={chat} size={40} />}
          isSelected={chat.id === value?.id}
          onPress={() => onChange(chat)}
        />
      )}
    />
  );
}
