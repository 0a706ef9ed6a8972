import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { connectionChanged } from '@/infrastructure/realtime/connection.slice';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createFakeNotifications } from '@/testing/fake-notifications';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { NotificationSettingsScreen } from './notification-settings.screen';

const PERMISSION_TITLE = 'Notifications are off on this phone';
const SETTINGS = {
  messages: true,
  signing: true,
  orders: true,
  tasks: true,
  unreadEmail: true,
  hideMessageText: false,
  hasPushGateway: true,
};

async function renderSettings({ permission = 'granted', settings = SETTINGS, updateResponse = SETTINGS } = {}) {
  const requests = installFakeApi({
    'GET /me/notification-settings': settings,
    'PATCH /me/notification-settings': updateResponse,
  });
  const notifications = createFakeNotifications({ permission });
  const app = await createSignedInApp({ device: createFakeDevice({ notifications }) });
  renderScreen(NotificationSettingsScreen, app);
  await screen.findByLabelText('Messages');
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { requests, notifications, store: app.store };
}

async function setSwitch(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

test('saves only the changed setting', async () => {
  const { requests } = await renderSettings();

  await setSwitch('Orders', false);

  await waitFor(() => expect(requests.find(({ route }) => route.startsWith('PATCH')).body).toEqual({ orders: false }));
});

test('restores the setting and says why when saving fails', async () => {
  await renderSettings({ updateResponse: () => createErrorResponse(500, 'server_error') });

  await setSwitch('Hide message text', true);

  expect(await screen.findByText(/Something went wrong on our side/)).toBeVisible();
  expect(screen.getByText('Can you deliver on Friday?')).toBeOnTheScreen();
});

test('previews a notification without its text', async () => {
  await renderSettings();

  await setSwitch('Hide message text', true);

  expect(await screen.findByText('New message')).toBeOnTheScreen();
});

test('says when the server has no push gateway', async () => {
  await renderSettings({ settings: { ...SETTINGS, hasPushGateway: false } });

  expect(screen.getByText(/aren’t available yet/)).toBeOnTheScreen();
});

test('removes the permission card once the prompt is accepted', async () => {
  await renderSettings({ permission: 'undetermined' });

  fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(screen.queryByText(PERMISSION_TITLE)).toBeNull());
});

test('opens the phone’s settings when permission is denied', async () => {
  await renderSettings({ permission: 'denied' });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open Settings' })));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('notices a permission that was granted in the phone’s settings', async () => {
  const { notifications, store } = await renderSettings({ permission: 'denied' });
  act(() => void store.dispatch(connectionChanged({ isForeground: false })));
  notifications.permission = 'granted';

  act(() => void store.dispatch(connectionChanged({ isForeground: true })));

  await waitFor(() => expect(screen.queryByText(PERMISSION_TITLE)).toBeNull());
});
