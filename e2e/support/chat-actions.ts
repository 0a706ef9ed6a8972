import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './account';
import { chooseFiles, getButton, getField, getText, longPress, pressButton, pressSheetButton } from './page-actions';

export const GROUP_TITLE = 'Harbor Café team';

export async function createGroup(administrator: Account, ...members: Account[]): Promise<string> {
  const body = { clientKey: randomUUID(), title: GROUP_TITLE, userIds: members.map(({ id }) => id) };
  return (await administrator.request('POST', '/chats/groups', body)).id;
}

export function getDeliveryIcon(page: Page, status: 'Waiting to send' | 'Not sent' | 'Sent' | 'Read') {
  return page.getByRole('img', { name: status, exact: true });
}

export async function openChat(page: Page, title: string) {
  await pressButton(page, new RegExp(`^${title}`));
  await getButton(page, 'Search in chat').waitFor();
}

export async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}

export async function attachFile(page: Page, file: Parameters<typeof chooseFiles>[2]) {
  await pressButton(page, 'Attach');
  await chooseFiles(page, () => pressSheetButton(page, file.mimeType.startsWith('image/') ? 'Photos' : /^File/), file);
}

export async function chooseMessageAction(page: Page, text: string, action: string) {
  // Until the conversation has loaded, `text` matches the chat list's preview.
  await getButton(page, 'Message options').first().waitFor();
  await longPress(getText(page, text).last());
  await pressSheetButton(page, action);
  await getButton(page, 'Forward').waitFor({ state: 'hidden' });
}

export async function pickPerson(page: Page, { email, displayName }: { email: string; displayName: string }) {
  await page.getByRole('searchbox', { name: 'Name or full e-mail address' }).fill(email);
  const name = new RegExp(`^${displayName}`);
  await page.getByRole('button', { name }).or(page.getByRole('checkbox', { name })).last().click();
}

/** Scrolls the list at the screen's centre in steps of `deltaY`, since a virtualized row is absent until it is near. */
export async function scrollUntilVisible(locator: Locator, deltaY: number) {
  const { mouse } = locator.page();
  await mouse.move(195, 420);
  await expect(async () => {
    await mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 60_000 });
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await getText(page, /^You’re offline/)
    .first()
    .waitFor();
}
