import { act, fireEvent, screen } from '@testing-library/react-native';

import { chatsApi } from '@/domains/chats/chats.service';
import { connectionChanged } from '@/infrastructure/realtime/connection.slice';
import { CHAT_ID, createChat, createMessage } from '@/testing/chat-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createFakeNotifications } from '@/testing/fake-notifications';
import { waitUntilIdle } from '@/testing/fake-timers';
import { createSignedInApp, createUser, renderScreen } from '@/testing/render-app';

import { ConversationScreen } from './conversation.screen';

function createPage(message) {
  return { results: [message], hasOlder: false, hasNewer: false, changeSequence: message.changeSequence };
}

/** Opens a chat whose cached copy has no unread message. */
async function openConversation(overriddenRoutes = {}) {
  const routes = {
    [`GET /chats/${CHAT_ID}`]: createChat(),
    [`GET /chats/${CHAT_ID}/messages`]: createPage(createMessage(1)),
    ...overriddenRoutes,
  };
  const requests = installFakeApi(routes);
  const app = await createSignedInApp({ device: createFakeDevice({ notifications: createFakeNotifications() }) });
  const [socket] = app.device.sockets;
  socket.open();
  // The refetch that follows a connect must not replace the cached copy.
  await jest.advanceTimersByTimeAsync(100);
  await app.store.dispatch(chatsApi.util.upsertQueryData('getChat', CHAT_ID, createChat()));
  renderScreen(ConversationScreen, app, { chatId: CHAT_ID });
  await waitUntilIdle();
  return { ...app, routes, requests, socket };
}

async function changeConnection(store, changes) {
  act(() => store.dispatch(connectionChanged(changes)));
  await waitUntilIdle();
}

test('shows the unread divider although the cached chat predates the message', async () => {
  await openConversation({ [`GET /chats/${CHAT_ID}`]: createChat({ firstUnreadSequence: 1, unreadCount: 1 }) });

  expect(screen.getByText('Unread messages')).toBeOnTheScreen();
});

test('shows the unread divider above a message that arrived in the background', async () => {
  const { store, routes } = await openConversation();
  await changeConnection(store, { isForeground: false });
  routes[`GET /chats/${CHAT_ID}`] = createChat({ firstUnreadSequence: 2, unreadCount: 1 });
  routes[`GET /chats/${CHAT_ID}/changes`] = { results: [createMessage(2)], requiresReload: false, changeSequence: 2 };

  await changeConnection(store, { isForeground: true });

  expect(screen.getByText('Unread messages')).toBeOnTheScreen();
});

test('keeps the position in the history when a message arrived in the background', async () => {
  const { store, routes } = await openConversation();
  fireEvent.scroll(screen.getByText('Line 1'), {
    nativeEvent: { contentOffset: { y: 0 }, contentSize: { height: 5000 }, layoutMeasurement: { height: 800 } },
  });
  await changeConnection(store, { isForeground: false });
  routes[`GET /chats/${CHAT_ID}`] = createChat({ firstUnreadSequence: 2, unreadCount: 1 });
  routes[`GET /chats/${CHAT_ID}/changes`] = { results: [createMessage(2)], requiresReload: false, changeSequence: 2 };

  await changeConnection(store, { isForeground: true });

  expect(screen.getByLabelText(/latest/)).toBeOnTheScreen();
});

test('hides the unread divider once the user sends a message', async () => {
  await openConversation({ [`GET /chats/${CHAT_ID}`]: createChat({ firstUnreadSequence: 1, unreadCount: 1 }) });

  fireEvent.changeText(screen.getByLabelText('Message'), 'Thanks');
  fireEvent.press(screen.getByLabelText('Send'));
  await waitUntilIdle();

  expect(screen.queryByText('Unread messages')).toBeNull();
});

test('dismisses the chat’s notifications when the app returns to the foreground', async () => {
  const { store, device } = await openConversation();
  await changeConnection(store, { isForeground: false });
  device.notifications.dismissNotifications.mockClear();

  await changeConnection(store, { isForeground: true });

  expect(device.notifications.dismissNotifications).toHaveBeenCalledWith(`chats/${CHAT_ID}`);
});

test('asks for a connection when a quote’s original is not cached', async () => {
  const reply = createMessage(90, { replyTo: createMessage(1) });
  const { store } = await openConversation({ [`GET /chats/${CHAT_ID}/messages`]: createPage(reply) });
  await changeConnection(store, { hasNetwork: false });

  fireEvent.press(screen.getByText('Line 1'));

  expect(screen.getByText('Connect to load that message.')).toBeOnTheScreen();
});

test('reports the missing history of a chat that is first opened offline', async () => {
  const { store } = await openConversation({
    [`GET /chats/${CHAT_ID}`]: createChat({ lastMessage: createMessage(9) }),
    [`GET /chats/${CHAT_ID}/messages`]: undefined,
  });

  await changeConnection(store, { hasNetwork: false });

  expect(screen.getByText(/Earlier messages load when you’re back/)).toBeOnTheScreen();
});

test('offers no signature request once the other person has deleted their account', async () => {
  const attachment = { id: 'file', fileName: 'Lease.pdf', sizeBytes: 1000, pageCount: 1, width: null, pdfProblem: '' };

  await openConversation({
    [`GET /chats/${CHAT_ID}`]: createChat({ peer: createUser({ isDeleted: true }) }),
    [`GET /chats/${CHAT_ID}/messages`]: createPage(createMessage(1, { attachment })),
  });

  expect(screen.getByText('Lease.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('Request signature')).toBeNull();
});

test('removes a deleted message from the composer’s quote', async () => {
  const { socket } = await openConversation();
  fireEvent.press(screen.getByLabelText('Message options'));
  fireEvent.press(screen.getByText('Reply'));
  await waitUntilIdle();
  expect(screen.getByLabelText('Cancel')).toBeOnTheScreen();

  act(() => socket.receive('message.deleted', createMessage(1, { text: '', deleted: true, changeSequence: 2 })));
  await waitUntilIdle();

  expect(screen.queryByText('Line 1')).toBeNull();
});

test('marks the messages of a reloaded window as read', async () => {
  const { routes, requests, socket } = await openConversation();
  routes[`GET /chats/${CHAT_ID}/messages`] = createPage(createMessage(300));
  routes[`GET /chats/${CHAT_ID}/changes`] = ({ query }) => ({
    results: [],
    requiresReload: query.after === '1',
    changeSequence: 300,
  });

  act(() => socket.receive('chat.reset', { chatId: CHAT_ID }));
  await waitUntilIdle();

  expect(requests.findLast(({ route }) => route.endsWith('/read')).body).toEqual({ sequence: 300 });
});
