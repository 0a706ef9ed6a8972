import { getUserName } from '@/domains/users/user-names';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

export function getChatTitle(chat: Pick<Chat, 'title' | 'peer'>): string {
  return chat.peer ? getUserName(chat.peer) : chat.title;
}

export function getChatSubtitle({ peer, memberIds }: Pick<Chat, 'peer'> & { memberIds?: string[] }): string {
  if (peer) return peer.company;
  return memberIds ? i18n.t('chats.group.memberCount', { count: memberIds.length }) : i18n.t('search.results.group');
}
