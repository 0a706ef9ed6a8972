import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Account } from './support/account';
import { openChat } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import type { Inbox } from './support/inbox';
import { createListing } from './support/market';
import { enterCode, getButton, getField, getText, openTab, pressButton } from './support/page-actions';
import { openProfileScreen } from './support/profile-actions';

async function confirmDeletion(page: Page, account: Account, inbox: Inbox) {
  await pressButton(page, 'Send me the code');
  await enterCode(page, await inbox.waitForCode(account.person.email));
  await pressButton(page, 'Delete my account');
  await expect(getText(page, 'Your account was deleted')).toBeVisible();
}

test('acceptance 12: deleting the account removes its listings and shows "Deleted user" on its messages', async ({
  openApp,
  inbox,
  ana,
  maya,
  chatId,
}) => {
  await createListing(ana, { title: 'House espresso' });
  await ana.sendMessages(chatId, 'Invoice 42 is on its way');
  const mayaPage = await openApp(maya);
  await openTab(mayaPage, 'Market');
  await expect(getText(mayaPage, 'House espresso')).toBeVisible();

  const anaPage = await openApp(ana);
  await openProfileScreen(anaPage, 'Delete account');
  await expect(getText(anaPage, '1 offer')).toBeVisible();
  await confirmDeletion(anaPage, ana, inbox);
  await expect(getButton(anaPage, 'Send code')).toBeVisible();

  await openTab(mayaPage, 'Chats');
  await openChat(mayaPage, 'Deleted user');
  await expect(getText(mayaPage, 'Invoice 42 is on its way')).toBeVisible();
  await expect(getText(mayaPage, /^This person deleted their account/)).toBeVisible();
  await expect(getText(mayaPage, /Ana Solís/)).toHaveCount(0);

  await pressButton(mayaPage, 'Back');
  await openTab(mayaPage, 'Market');
  await expect(getText(mayaPage, 'No offers yet')).toBeVisible();
});

test('erased messages leave a conversation that is open', async ({ openApp, inbox, ana, maya, chatId }) => {
  await ana.sendMessages(chatId, 'My home address');
  const mayaPage = await openApp(maya, { path: `chats/${chatId}` });
  await expect(getText(mayaPage, 'My home address')).toBeVisible();
  const anaPage = await openApp(ana);
  await openProfileScreen(anaPage, 'Delete account');

  await anaPage.getByRole('switch', { name: 'Erase my messages' }).click();
  await confirmDeletion(anaPage, ana, inbox);

  await expect(getText(mayaPage, 'Message deleted')).toBeVisible();
  await expect(getText(mayaPage, 'My home address')).toHaveCount(0);
});

test('the public page deletes the account and signs its phones out', async ({ openApp, server, inbox, ana }) => {
  const appPage = await openApp(ana);
  await getText(appPage, 'No conversations yet').waitFor();
  const page = await appPage.context().newPage();
  await page.goto(`${server.apiUrl}/delete-account`);

  await getField(page, 'The e-mail you sign in with').fill(ana.person.email);
  await pressButton(page, 'Send me the code');
  await getField(page, 'Code').fill(await inbox.waitForCode(ana.person.email));
  await pressButton(page, 'Delete my account');

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expect(getButton(appPage, 'Send code')).toBeVisible();
});

test('an export is built and downloaded as a ZIP file', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Privacy and your data', 'Export my data');

  await pressButton(page, 'Create export');
  await expect(getText(page, 'Your export is ready')).toBeVisible({ timeout: 30_000 });
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download')]);

  expect(download.suggestedFilename()).toMatch(/^handsel-.+\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*profile\.json/s);
});
