import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './native-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function createNotification(identifier, data) {
  return { request: { identifier, content: { data } } };
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to "%s"', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
});

test('creates a channel for the prompt on Android only', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await nativeNotifications.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['ios', 'apns:0a1b'],
  ['android', 'fcm:0a1b'],
])('prefixes the token of %s with its service', async (type, expectedToken) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type, data: '0a1b' });

  expect(await nativeNotifications.getPushToken()).toBe(expectedToken);
});

test('returns null where the phone has no push token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized.'));

  expect(await nativeNotifications.getPushToken()).toBeNull();
});

test('schedules a notification under its ID, with its date and path', async () => {
  const date = new Date('2030-01-01T09:00:00Z');

  await nativeNotifications.scheduleNotification({ id: 'task', title: 'Call', body: 'Due', path: 'tasks/1', date });

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'task', content: { title: 'Call', data: { path: 'tasks/1' } }, trigger: { type: 'date', date } }],
  ]);
});

test('dismisses only the notifications of the given path', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification('first', { path: 'chats/1' }),
    createNotification('second', { path: 'chats/2' }),
  ]);

  await nativeNotifications.dismissNotifications('chats/1');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['first']]);
});

test('reports the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: createNotification('first', { path: 'documents/1' }),
  });

  nativeNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['documents/1']]);
});

test.each([
  [{ path: 'chats/1' }, [['chats/1']]],
  [null, []],
])('reports a later tap with the data %j as %j', (data, expectedCalls) => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);
  const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  handleResponse({ notification: createNotification('first', data) });

  expect(listener.mock.calls).toEqual(expectedCalls);
});
