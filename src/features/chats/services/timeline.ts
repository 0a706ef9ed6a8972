import dayjs from 'dayjs';

import type { OutboxMessage } from '@/domains/chats/outbox.slice';
import type { Message } from '@/infrastructure/api/generated/schema';

interface RowBase {
  key: string;
  /** Set on the first row of each day. */
  dayStart?: string;
}

export type TimelineRow = RowBase &
  (
    | { type: 'sent'; message: Message; startsRun: boolean; isFirstUnread: boolean; isSuperseded: boolean }
    | { type: 'queued'; message: OutboxMessage }
  );

function isSameDay(first: string | undefined, second: string): boolean {
  return first !== undefined && new Date(first).toDateString() === new Date(second).toDateString();
}

function referToSameOrder(message: Message, other: Message | undefined): boolean {
  return message.reference?.type === 'order' && message.reference.id === other?.reference?.id;
}

/**
 * Lists the sent messages, then the queued ones that are not among them yet.
 * Each change of an order posts a reference to it. Consecutive ones share a row, and only the latest has the live card.
 */
export function buildTimeline(
  messages: Message[],
  outbox: OutboxMessage[],
  firstUnreadSequence: number | null,
): TimelineRow[] {
  const latestByReferenceId = new Map(messages.map((message) => [message.reference?.id, message]));
  const listedMessages = messages.filter(
    (message, index) => message.sequence === firstUnreadSequence || !referToSameOrder(message, messages[index + 1]),
  );
  const sentRows = listedMessages.map((message, index): TimelineRow => {
    const previous = listedMessages[index - 1];
    const startsDay = !isSameDay(previous?.sentAt, message.sentAt);
    const isFirstUnread = message.sequence === firstUnreadSequence;
    return {
      type: 'sent',
      key: message.id,
      message,
      dayStart: startsDay ? message.sentAt : undefined,
      startsRun: startsDay || isFirstUnread || previous?.sender.id !== message.sender.id || previous.eventType !== '',
      isSuperseded: message.reference?.type === 'order' && latestByReferenceId.get(message.reference.id) !== message,
      isFirstUnread,
    };
  });

  const sentKeys = new Set(messages.map((message) => message.clientKey));
  const queuedMessages = outbox.filter((message) => !sentKeys.has(message.clientKey));
  const queuedRows = queuedMessages.map((message, index): TimelineRow => {
    const previousTime = queuedMessages[index - 1]?.queuedAt ?? messages.at(-1)?.sentAt;
    const startsDay = previousTime === undefined || dayjs(message.queuedAt).isAfter(previousTime, 'day');
    return { type: 'queued', key: message.clientKey, message, dayStart: startsDay ? message.queuedAt : undefined };
  });

  return [...sentRows, ...queuedRows];
}
