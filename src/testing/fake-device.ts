import { createFakeNotifications } from './fake-notifications';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** An in-process WebSocket. The test acts as the server through `open`, `receive` and `drop`. */
class FakeSocket {
  sentEvents = [];
  isClosed = false;

  send(frame) {
    this.sentEvents.push(JSON.parse(frame));
  }

  close() {
    this.isClosed = true;
  }

  open() {
    this.onopen?.();
    this.receive('pong', {});
  }

  receive(type, payload) {
    this.onmessage?.({ data: JSON.stringify({ type, payload }) });
  }

  drop(code = 1006) {
    this.onclose?.({ code });
  }
}

export function createFakeDevice(overrides = {}) {
  const sockets = [];
  return {
    sockets,
    description: { deviceName: 'Test phone', platform: 'ios' },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    openSocket: () => sockets[sockets.push(new FakeSocket()) - 1],
    setNativeTheme: jest.fn(),
    files: { retain: async (file) => file, release: jest.fn(), upload: jest.fn(), clear: jest.fn() },
    addressBook: { getPermission: async () => 'undetermined' },
    notifications: createFakeNotifications({ permission: 'denied' }),
    ...overrides,
  };
}
