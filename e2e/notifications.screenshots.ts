import { ANA } from './support/account';
import { test } from './support/fixtures';
import { setNotificationPermission } from './support/notifications';
import { getButton, getText, pressButton } from './support/page-actions';
import { captureScreen } from './support/screenshots';

const SETTINGS_LINK = { path: 'settings/notifications' };
const SETTINGS_URL = /\/me\/notification-settings$/;

test('notification settings', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA), SETTINGS_LINK);
  await getButton(page, 'Turn on notifications').waitFor();
  await captureScreen(page, 'notifications-permission');

  await pressButton(page, 'Turn on notifications');
  await page.getByRole('switch', { name: 'Orders' }).click();
  await captureScreen(page, 'notifications-settings');

  await page.getByRole('switch', { name: 'Hide message text' }).click();
  await getText(page, 'New message').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('notification settings without permission or gateway', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA), SETTINGS_LINK);
  await setNotificationPermission(page, 'denied');
  await page.route(SETTINGS_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasPushGateway: false } });
  });
  await page.reload();
  await getText(page, /aren’t available yet/).waitFor();
  await captureScreen(page, 'notifications-denied');
});

test('notification settings that fail to load', async ({ createAccount, openApp, server }) => {
  const page = await openApp(await createAccount(ANA));
  await page.route(SETTINGS_URL, (route) => route.abort());
  await page.goto(`${server.appUrl}/${SETTINGS_LINK.path}`);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'notifications-error');
});

test('notification settings in Spanish on a small phone', async ({ createAccount, openApp }) => {
  const viewport = { width: 320, height: 640 };
  const page = await openApp(await createAccount(ANA), { ...SETTINGS_LINK, viewport, locale: 'es-ES' });
  await getButton(page, 'Activar notificaciones').waitFor();
  await captureScreen(page, 'notifications-spanish');

  await getText(page, /Estos ajustes valen/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-spanish-end');
});
