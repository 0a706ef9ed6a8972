import { messageQueued, selectOutbox } from '@/domains/chats/outbox.slice';
import { usersApi } from '@/domains/users/users.service';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createSignedInApp, createUser, CURRENT_USER, restartApp } from '@/testing/signed-in-app';

import { selectCurrentUserId } from './session.slice';
import { closeAccount, signOut } from './session.thunks';
import { connectionChanged } from '../realtime/connection.slice';

const UNSENT_MESSAGE = { clientKey: 'key', chatId: 'chat', text: 'hello', attachment: null, replyTo: null };
const rejectToken = () => createErrorResponse(401, 'not_authenticated');

function fetchCurrentUser(store) {
  return store.dispatch(usersApi.endpoints.getCurrentUser.initiate(undefined, { forceRefetch: true }));
}

beforeEach(() => installFakeApi({}));

test('repeats a request with a new access token after a 401', async () => {
  const { store } = await createSignedInApp();
  installFakeApi({
    'GET /me': ({ authorization }) => (authorization === 'Bearer new' ? CURRENT_USER : rejectToken()),
    'POST /auth/refresh': { userId: 'ana', accessToken: 'new', refreshToken: 'refresh' },
  });

  expect((await fetchCurrentUser(store)).status).toBe('fulfilled');
});

test('shares one refresh request among concurrent callers', async () => {
  const { services } = await createSignedInApp();
  const requests = installFakeApi({ 'POST /auth/refresh': { userId: 'ana', accessToken: 'new' } });

  await Promise.all([services.tokens.refresh(), services.tokens.refresh()]);

  expect(requests).toHaveLength(1);
});

test('stays signed in when the refresh response is lost', async () => {
  const { store } = await createSignedInApp();
  installFakeApi({ 'GET /me': rejectToken });

  await fetchCurrentUser(store);

  expect(selectCurrentUserId(store.getState())).toBe('ana');
});

test('ends the session when the server refuses the refresh token', async () => {
  const { store } = await createSignedInApp();
  installFakeApi({ 'GET /me': rejectToken, 'POST /auth/refresh': rejectToken });

  await fetchCurrentUser(store);

  expect(selectCurrentUserId(store.getState())).toBeNull();
});

describe('after a reinstall that kept the keychain', () => {
  let device;

  beforeEach(async () => {
    device = createFakeDevice({ secureStorage: (await createSignedInApp()).device.secureStorage });
  });

  test('the app starts signed out', async () => {
    const store = await restartApp(device);

    expect(selectCurrentUserId(store.getState())).toBeNull();
  });

  test('the app revokes the previous session on the server', async () => {
    const requests = installFakeApi({ 'POST /auth/sign-out': {} });

    await restartApp(device);
    await jest.advanceTimersByTimeAsync(100);

    expect(requests.at(-1)).toMatchObject({ route: 'POST /auth/sign-out', body: { refreshToken: 'refresh' } });
  });
});

test('sends an offline sign-out after reconnecting', async () => {
  const { store } = await createSignedInApp();
  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(100);
  const requests = installFakeApi({ 'POST /auth/sign-out': {} });

  store.dispatch(connectionChanged({ hasNetwork: true }));
  await jest.advanceTimersByTimeAsync(100);

  expect(requests).toMatchObject([{ route: 'POST /auth/sign-out', body: { refreshToken: 'refresh' } }]);
});

test('deletes the stored data of the account on sign-out', async () => {
  const { store, device } = await createSignedInApp();
  store.dispatch(messageQueued(UNSENT_MESSAGE));
  await jest.advanceTimersByTimeAsync(1000);

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(1000);

  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('a revoked session deletes the stored signature', async () => {
  const { store, device } = await createSignedInApp();
  await device.storage.setItem('account/ana/savedSignature', '{}');

  await store.dispatch(closeAccount());

  expect(await device.storage.getAllKeys()).toEqual([]);
});

describe('after a revoked session with an unsent message', () => {
  let device;

  beforeEach(async () => {
    const app = await createSignedInApp();
    device = app.device;
    app.store.dispatch(messageQueued(UNSENT_MESSAGE));
    await app.store.dispatch(closeAccount());
  });

  test('the same account gets the message back', async () => {
    const { store } = await createSignedInApp({ device });

    expect(selectOutbox(store.getState())).toEqual([UNSENT_MESSAGE]);
  });

  test('another account has an empty outbox', async () => {
    const { store } = await createSignedInApp({ device, user: createUser() });

    expect(selectOutbox(store.getState())).toEqual([]);
  });
});
