import { createFakeDevice } from '@/testing/fake-device';

import { RealtimeClient } from './realtime-client';

function startClient() {
  const { sockets, openSocket } = createFakeDevice();
  const statuses = [];
  const tokens = { accessToken: 'access', refresh: jest.fn() };
  const client = new RealtimeClient({
    url: 'wss://api.test/socket',
    openSocket,
    tokens,
    onEvent: jest.fn(),
    onStatusChange: (status) => statuses.push(status),
  });
  client.start();
  return { client, sockets, statuses, tokens };
}

beforeEach(() => jest.useFakeTimers());

test('doubles the delay after each failed attempt', async () => {
  const { sockets } = startClient();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const delays = [];

  for (let attempt = 0; attempt < 3; attempt += 1) {
    const dropTime = Date.now();
    sockets.at(-1).drop();
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - dropTime);
  }

  expect(delays).toEqual([500, 1000, 2000]);
});

test('replaces a socket that stops answering', async () => {
  const { sockets } = startClient();
  sockets[0].open();

  await jest.advanceTimersByTimeAsync(36_000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('refreshes the access token when the server refuses it', () => {
  const { sockets, tokens } = startClient();

  sockets[0].drop(4401);

  expect(tokens.refresh).toHaveBeenCalledTimes(1);
});

test('reports the server as unreachable only after a failed attempt', async () => {
  const { sockets, statuses } = startClient();
  sockets[0].open();

  sockets[0].drop();
  await jest.advanceTimersByTimeAsync(500);
  sockets[1].drop();

  expect(statuses).toEqual(['connecting', 'connected', 'connecting', 'unreachable']);
});

test('does not reconnect after stop', async () => {
  const { client, sockets } = startClient();
  sockets[0].drop();

  client.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
