import { Avatar } from '@/components/avatar/avatar';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import type { Chat } from '@/infrastructure/api/generated/schema';

export function ChatAvatar({ chat, size }: { chat: Pick<Chat, 'id' | 'title' | 'peer'>; size?: number }) {
  return chat.peer ? (
    <UserAvatar user={chat.peer} size={size} />
  ) : (
    <Avatar id={chat.id} name={chat.title} size={size} />
  );
}
