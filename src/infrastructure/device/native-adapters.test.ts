import * as SecureStore from 'expo-secure-store';

import { nativeAdapters } from './native-adapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device' }));
jest.mock('./address-book/native-address-book', () => ({}));
jest.mock('./date-time-picker/native-date-time-picker', () => ({}));
jest.mock('./notifications/native-notifications', () => ({}));
jest.mock('./web-view/native-web-view', () => ({}));

test('sends the access token as a bearer header of the socket handshake', () => {
  global.WebSocket = jest.fn();

  nativeAdapters.openSocket('wss://api.test/socket', 'access');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.test/socket', null, {
    headers: { Authorization: 'Bearer access' },
  });
});

test('keeps secrets out of backups', async () => {
  await nativeAdapters.secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'this-device' });
});
