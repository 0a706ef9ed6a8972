import { getUserName } from '@/domains/users/user-names';
import type { Chat } from '@/infrastructure/api/generated/schema';

export function getChatTitle(chat: Pick<Chat, 'title' | 'peer'>): string {
  return chat.peer ? getUserName(chat.peer) : chat.title;
}
