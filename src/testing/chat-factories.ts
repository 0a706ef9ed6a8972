import { createUser } from './signed-in-app';

export const CHAT_ID = 'chat';

export function createMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    chatId: CHAT_ID,
    clientKey: `key-${sequence}`,
    sequence,
    changeSequence: sequence,
    sender: createUser(),
    text: `Line ${sequence}`,
    attachment: null,
    reference: null,
    replyTo: null,
    deleted: false,
    isForwarded: false,
    eventType: '',
    eventUser: null,
    eventTitle: '',
    sentAt: '2027-01-10T09:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function createChat(overrides = {}) {
  return {
    id: CHAT_ID,
    type: 'direct',
    title: '',
    peer: createUser(),
    memberIds: ['ana', 'maya'],
    lastMessage: null,
    lastMessageAt: '2027-01-10T09:00:00Z',
    lastReadSequence: 0,
    firstUnreadSequence: null,
    peerReadSequence: 0,
    unreadCount: 0,
    isMuted: false,
    ...overrides,
  };
}
