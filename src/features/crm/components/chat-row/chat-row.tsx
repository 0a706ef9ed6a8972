import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row/list-row';
import { getChatTitle } from '@/domains/chats/chat-title';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { formatListTime } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

interface ChatRowProps {
  chat: Chat;
  /** The default opens the conversation. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function ChatRow({ chat, onPress, trailing }: ChatRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={getChatTitle(chat)}
      subtitle={`${t(`crm.attachments.chatTypes.${chat.type}`)} · ${formatListTime(chat.lastMessageAt)}`}
      leading={<ChatAvatar chat={chat} size={32} />}
      trailing={trailing}
      onPress={onPress ?? (() => navigation.push('Conversation', { chatId: chat.id }))}
    />
  );
}
