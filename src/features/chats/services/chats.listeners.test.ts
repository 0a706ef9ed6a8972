import { chatsApi } from '@/domains/chats/chats.service';
import { messageQueued, selectOutbox } from '@/domains/chats/outbox.slice';
import { selectOfflineEntries } from '@/infrastructure/api/offline-cache';
import { CHAT_ID, createChat, createMessage } from '@/testing/chat-factories';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp } from '@/testing/signed-in-app';

import { conversationApi } from './conversation.service';
import { selectWindow } from './conversation.thunks';

async function createConnectedApp(routes = {}) {
  installFakeApi(routes);
  const { store, device } = await createSignedInApp();
  const [socket] = device.sockets;
  socket.open();
  return { store, socket };
}

function queueMessage(fields) {
  return messageQueued({ chatId: CHAT_ID, clientKey: 'key', text: 'Hi', attachment: null, replyTo: null, ...fields });
}

describe('after a removal from a group', () => {
  test('only the unsent messages of other chats stay', async () => {
    const { store, socket } = await createConnectedApp();
    store.dispatch(queueMessage());
    store.dispatch(queueMessage({ chatId: 'other', clientKey: 'other-key' }));

    socket.receive('chat.removed', { chatId: CHAT_ID });

    expect(selectOutbox(store.getState()).map(({ chatId }) => chatId)).toEqual(['other']);
  });

  test('its messages are erased without waiting for a request', async () => {
    const { store, socket } = await createConnectedApp();
    const key = { chatId: CHAT_ID };
    const window = { results: [createMessage(1)], hasOlder: false, hasNewer: false, changeSequence: 1 };
    await store.dispatch(conversationApi.util.upsertQueryData('getConversation', key, window));

    socket.receive('chat.removed', key);

    expect(selectWindow(store.getState(), key).results).toEqual([]);
  });

  test('the phone no longer stores the chat', async () => {
    const routes = { [`GET /chats/${CHAT_ID}`]: createChat() };
    const { store, socket } = await createConnectedApp(routes);
    await store.dispatch(chatsApi.endpoints.getChat.initiate(CHAT_ID));
    routes[`GET /chats/${CHAT_ID}`] = () => createErrorResponse(404, 'not_found');

    socket.receive('chat.removed', { chatId: CHAT_ID });
    await jest.advanceTimersByTimeAsync(1000);

    expect(selectOfflineEntries(store.getState()).map(({ endpointName }) => endpointName)).not.toContain('getChat');
  });
});

test('a deletion erases the quote of an unsent reply', async () => {
  const { store, socket } = await createConnectedApp();
  store.dispatch(queueMessage({ replyTo: createMessage(1) }));

  socket.receive('message.deleted', createMessage(1, { text: '', deleted: true, changeSequence: 2 }));

  expect(selectOutbox(store.getState())[0].replyTo).toMatchObject({ text: '', deleted: true });
});
