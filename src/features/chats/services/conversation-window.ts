/**
 * Pure updates of a conversation window: a run of consecutive messages that reflects every change of the chat up to
 * its `changeSequence`. Each function is idempotent, so events may repeat and arrive in any order.
 */
import type { Message, MessageChanges, MessagePage } from '@/infrastructure/api/generated/schema';

export type PageDirection = 'older' | 'newer';

const STORED_MESSAGE_COUNT = 50;

function isWithinWindow({ results, hasOlder, hasNewer }: MessagePage, sequence: number): boolean {
  const isAfterStart = !hasOlder || sequence >= (results[0]?.sequence ?? 0);
  const isBeforeEnd = !hasNewer || sequence <= (results.at(-1)?.sequence ?? 0);
  return isAfterStart && isBeforeEnd;
}

function updateRepliedMessage(message: Message, changedMessages: Map<string, Message>): Message {
  const changedMessage = message.replyTo && changedMessages.get(message.replyTo.id);
  if (!message.replyTo || !changedMessage || changedMessage.changeSequence <= message.replyTo.changeSequence)
    return message;

  const { changeSequence, text, attachment, reference, deleted } = changedMessage;
  return { ...message, replyTo: { ...message.replyTo, changeSequence, text, attachment, reference, deleted } };
}

/** An unchanged message keeps its identity, so that its row does not render again. */
function mergeMessages(window: MessagePage, messages: Message[]): Message[] {
  const messagesById = new Map(window.results.map((message) => [message.id, message]));
  for (const message of messages) {
    const isNewer = message.changeSequence > (messagesById.get(message.id)?.changeSequence ?? 0);
    if (isNewer && isWithinWindow(window, message.sequence)) messagesById.set(message.id, message);
  }

  const changedMessages = new Map(messages.map((message) => [message.id, message]));
  return [...messagesById.values()]
    .map((message) => updateRepliedMessage(message, changedMessages))
    .sort((first, second) => first.sequence - second.sequence);
}

/** Applies a live event. After a gap, `changeSequence` stays behind the message's until the window catches up. */
export function applyMessage(window: MessagePage, message: Message): MessagePage {
  const isContiguous = message.changeSequence === window.changeSequence + 1;
  return {
    ...window,
    results: mergeMessages(window, [message]),
    changeSequence: isContiguous ? message.changeSequence : window.changeSequence,
  };
}

/** Applies the changes that followed the change sequence `after`. */
export function applyChanges(window: MessagePage, changes: MessageChanges, after: number): MessagePage {
  const isContiguous = after <= window.changeSequence;
  return {
    ...window,
    results: mergeMessages(window, changes.results),
    changeSequence: isContiguous ? Math.max(window.changeSequence, changes.changeSequence) : window.changeSequence,
  };
}

export function getBoundarySequence(window: MessagePage, direction: PageDirection): number | undefined {
  return window.results.at(direction === 'older' ? 0 : -1)?.sequence;
}

/** Extends the window. A page that is older than the window sets `changeSequence` back to its own. */
export function applyPage(window: MessagePage, page: MessagePage, direction: PageDirection): MessagePage {
  return {
    results: mergeMessages({ ...window, hasOlder: false, hasNewer: false }, page.results),
    hasOlder: direction === 'older' ? page.hasOlder : window.hasOlder,
    hasNewer: direction === 'newer' ? page.hasNewer : window.hasNewer,
    changeSequence: Math.min(window.changeSequence, page.changeSequence),
  };
}

export function trimWindow(window: MessagePage): MessagePage {
  const hasOlder = window.hasOlder || window.results.length > STORED_MESSAGE_COUNT;
  return { ...window, hasOlder, results: window.results.slice(-STORED_MESSAGE_COUNT) };
}
