import type { Page } from '@playwright/test';

import { chooseFiles, getButton, getField, getText, longPress, pressButton, pressSheetButton } from './page-actions';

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
  await longPress(getText(page, text).last());
  await pressSheetButton(page, action);
  await getButton(page, 'Forward').waitFor({ state: 'hidden' });
}

export async function pickPerson(page: Page, { email, displayName }: { email: string; displayName: string }) {
  await page.getByRole('searchbox', { name: 'Name or full e-mail address' }).fill(email);
  const name = new RegExp(`^${displayName}`);
  await page.getByRole('button', { name }).or(page.getByRole('checkbox', { name })).last().click();
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await getText(page, /^You’re offline/)
    .first()
    .waitFor();
}
