import type { IconName } from '@/components/icon/icon';
import type { OutboxMessage } from '@/domains/chats/outbox.slice';
import { getShortUserName, getUserName } from '@/domains/users/user-names';
import type { Attachment, Message, MessageReference, RepliedMessage } from '@/infrastructure/api/generated/schema';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';
import type { ColorName } from '@/styles/theme';

import { isPhoto } from './message-rules';

const REFERENCE_ICONS = {
  document: { icon: 'create', iconColor: 'warning' },
  listing: { icon: 'pricetag', iconColor: 'primary' },
  order: { icon: 'bag-check', iconColor: 'primary' },
} as const;

export interface MessageSummary {
  text: string;
  icon?: IconName;
  iconColor?: ColorName;
  reference?: MessageReference;
}

function summarizeContent(text: string, file: { name: string; isPhoto: boolean } | null): MessageSummary {
  const singleLineText = text.replace(/\s+/g, ' ');
  if (!file) return { text: singleLineText };
  if (file.isPhoto) return { text: singleLineText || i18n.t('chats.message.photo'), icon: 'image-outline' };
  return { text: singleLineText || file.name, icon: 'document-attach-outline' };
}

/** A message in one line, for the chat list and for replies. */
export function summarizeMessage({ deleted, text, attachment, reference }: RepliedMessage): MessageSummary {
  if (deleted) return { text: i18n.t('chats.message.deleted') };
  if (reference) return { text: reference.title, reference, ...REFERENCE_ICONS[reference.type] };
  return summarizeContent(text, attachment && { name: attachment.fileName, isPhoto: isPhoto(attachment) });
}

export function summarizeQueuedMessage({ text, attachment }: OutboxMessage): MessageSummary {
  return summarizeContent(text, attachment && { name: attachment.file.name, isPhoto: attachment.type === 'photo' });
}

export function describeGroupEvent({ eventType, sender, eventUser, eventTitle }: Message, userId: string): string {
  if (eventType === '') return '';
  const values = { actor: getUserName(sender), member: eventUser ? getUserName(eventUser) : '', title: eventTitle };
  if (sender.id === userId) return i18n.t(`chats.ownGroupEvents.${eventType}`, values);
  if (eventType === 'member_added' && eventUser?.id === userId) return i18n.t('chats.groupEvents.you_added', values);
  return i18n.t(`chats.groupEvents.${eventType}`, values);
}

export function describeOrderUpdate({ sender, reference }: Message, userId: string): string {
  const values = { actor: getShortUserName(sender), title: reference?.title };
  return i18n.t(sender.id === userId ? 'chats.message.ownOrderUpdate' : 'chats.message.orderUpdate', values);
}

/** "4 pages · 212 KB" */
export function describeAttachment({ pageCount, sizeBytes }: Attachment): string {
  const size = formatFileSize(sizeBytes);
  return pageCount ? `${i18n.t('chats.message.pageCount', { count: pageCount })} · ${size}` : size;
}
