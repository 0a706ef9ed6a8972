import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Icon } from '@/components/icon/icon';
import { PagedList } from '@/components/paged-list/paged-list';
import { useListChatsInfiniteQuery } from '@/domains/chats/chats.service';
import type { Chat } from '@/infrastructure/api/generated/schema';

import { ChatRow } from '../chat-row/chat-row';

interface ChatPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPick: (chat: Chat) => void;
  selectedIds: string[];
}

export function ChatPickerSheet({ isOpen, onClose, onPick, selectedIds }: ChatPickerSheetProps) {
  const { t } = useTranslation();
  const query = useListChatsInfiniteQuery({ category: 'all' });

  return (
    <BottomSheet isOpen={isOpen} isScrollable={false} title={t('crm.attachments.chooseChat')} onClose={onClose}>
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={{
          icon: 'chatbubbles',
          title: t('crm.attachments.noChatsTitle'),
          description: t('crm.attachments.noChatsDescription'),
        }}
        renderItem={({ item }) => (
          <ChatRow
            chat={item}
            trailing={selectedIds.includes(item.id) ? <Icon name="checkmark-circle" /> : null}
            onPress={() => {
              onPick(item);
              onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
