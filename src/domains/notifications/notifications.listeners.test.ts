import { messageQueued } from '@/domains/chats/outbox.slice';
import { signOut } from '@/infrastructure/session/session.thunks';
import { installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createFakeNotifications } from '@/testing/fake-notifications';
import { createSignedInApp, createUser, CURRENT_USER } from '@/testing/signed-in-app';

const advanceTimers = () => jest.advanceTimersByTimeAsync(1000);

async function createConnectedApp(notificationOptions) {
  const requests = installFakeApi({ 'PUT /me/push-token': {}, 'DELETE /me/push-token': {} });
  const notifications = createFakeNotifications(notificationOptions);
  const { store, device } = await createSignedInApp({ device: createFakeDevice({ notifications }) });
  const [socket] = device.sockets;
  socket.open();
  await advanceTimers();

  return {
    store,
    socket,
    notifications,
    getTokenRequests: () => requests.filter(({ route }) => route.endsWith('/me/push-token')),
  };
}

async function queueMessage(store, clientKey) {
  store.dispatch(messageQueued({ clientKey, chatId: 'chat', text: 'hello', replyTo: null, attachment: null }));
  await advanceTimers();
}

function receiveMessage(socket, id, sender = createUser()) {
  socket.receive('message.new', { id, chatId: 'chat', sender, text: 'hello' });
}

function getAcknowledgedBatches(socket) {
  return socket.sentEvents
    .filter(({ type }) => type === 'message.acknowledge')
    .map(({ payload }) => payload.messageIds);
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { notifications } = await createConnectedApp();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested after the first message only, even if the system would prompt again', async () => {
    const { store, notifications } = await createConnectedApp({ promptResult: 'undetermined' });

    await queueMessage(store, 'first');
    await queueMessage(store, 'second');

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('push token', () => {
  test('is registered once permission is granted', async () => {
    const { store, getTokenRequests } = await createConnectedApp();

    await queueMessage(store, 'first');

    expect(getTokenRequests().at(-1)).toMatchObject({ route: 'PUT /me/push-token', body: { token: 'apns:0a1b' } });
  });

  test('is registered on connect', async () => {
    const { getTokenRequests } = await createConnectedApp({ permission: 'granted' });

    expect(getTokenRequests()).toMatchObject([{ route: 'PUT /me/push-token' }]);
  });

  test('is withdrawn while permission is denied', async () => {
    const { getTokenRequests } = await createConnectedApp({ permission: 'denied' });

    expect(getTokenRequests()).toMatchObject([{ route: 'DELETE /me/push-token' }]);
  });

  test('causes no request where the phone has none', async () => {
    const { getTokenRequests } = await createConnectedApp({ permission: 'granted', token: null });

    expect(getTokenRequests()).toEqual([]);
  });
});

describe('acknowledgement', () => {
  test('covers a burst of messages in frames of at most 100', async () => {
    const { socket } = await createConnectedApp();
    const messageIds = Array.from({ length: 130 }, (_value, index) => `message-${index}`);

    messageIds.forEach((id) => receiveMessage(socket, id));
    await advanceTimers();

    expect(getAcknowledgedBatches(socket)).toEqual([messageIds.slice(0, 100), messageIds.slice(100)]);
  });

  test('skips the user’s own messages', async () => {
    const { socket } = await createConnectedApp();

    receiveMessage(socket, 'own', CURRENT_USER);
    await advanceTimers();

    expect(getAcknowledgedBatches(socket)).toEqual([]);
  });
});

test('signing out clears the phone’s notifications', async () => {
  const { store, notifications } = await createConnectedApp();

  await store.dispatch(signOut());

  expect(notifications.clearNotifications).toHaveBeenCalled();
});
