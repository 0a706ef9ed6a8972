import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './account';
import type { CapturedPush } from './inbox';

/** Gives the account's session a push token without opening the app. `openApp` on the same session replaces or removes it. */
export async function registerPushToken(account: Account) {
  await account.request('PUT', '/me/push-token', { token: `apns:${randomUUID()}` });
}

export async function getNotificationPermission(page: Page) {
  return (await page.evaluate(() => sessionStorage.getItem('notificationPermission'))) ?? 'undetermined';
}

/** Changes the permission as the phone's settings would. The app notices when it returns to the foreground. */
export async function setNotificationPermission(page: Page, permission: 'granted' | 'denied') {
  await page.evaluate((value) => sessionStorage.setItem('notificationPermission', value), permission);
}

/** With `isColdStart`, the tap launches the app. */
export async function tapNotification(page: Page, push: CapturedPush, { isColdStart = false } = {}) {
  await page.evaluate((path) => sessionStorage.setItem('tappedNotificationPath', path), push.data.path);
  if (isColdStart) await page.goto(new URL('/', page.url()).href);
  else await page.evaluate(() => window.dispatchEvent(new Event('notificationtap')));
}

export async function getScheduledNotifications(page: Page) {
  const schedule = await page.evaluate(() => sessionStorage.getItem('scheduledNotifications'));
  return Object.values<{ id: string; title: string; body: string; path: string; date: string }>(
    JSON.parse(schedule ?? '{}'),
  );
}
