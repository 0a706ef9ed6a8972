import { ANA } from './support/account';
import { test } from './support/fixtures';
import { setNotificationPermission } from './support/notifications';
import { getButton, getText, pressButton } from './support/page-actions';
import { holdRequests } from './support/pending-requests';
import { failRequests } from './support/request-states';
import { overrideResponse } from './support/response-overrides';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

const SETTINGS_LINK = { path: 'settings/notifications' };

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
  const ana = await createAccount(ANA);
  const page = await openApp(ana, SETTINGS_LINK);
  await setNotificationPermission(page, 'denied');
  await overrideResponse(page, ana, '/me/notification-settings', { hasPushGateway: false });
  await page.reload();
  await getText(page, /aren’t available yet/).waitFor();
  await captureScreen(page, 'notifications-denied');
});

test('notification settings that have not loaded', async ({ createAccount, openApp, server }) => {
  const context = (await openApp(await createAccount(ANA))).context();
  for (const [stateName, routeRequests] of Object.entries({ loading: holdRequests, error: failRequests })) {
    // The app fetches the settings at launch, so the route must precede it.
    const page = await context.newPage();
    await routeRequests(page, '**/me/notification-settings');
    await page.goto(`${server.appUrl}/${SETTINGS_LINK.path}`);
    await page.getByRole('heading', { name: 'Notifications' }).waitFor();
    await captureScreen(page, `notifications-${stateName}`);
  }
});

test('notification settings in Spanish on a small phone', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA), { ...SETTINGS_LINK, ...SMALL_SPANISH_PHONE });
  await getButton(page, 'Activar notificaciones').waitFor();
  await captureScreen(page, 'notifications-small');

  await getText(page, /Estos ajustes valen/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-end-small');
});
