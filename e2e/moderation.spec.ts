import { chooseMessageAction } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { createListing } from './support/market';
import { getField, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import { openProfileScreen } from './support/profile-actions';

test('reporting a message offers to block its sender', async ({ openApp, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, 'Wire me the deposit today');
  const page = await openApp(ana, { path: `chats/${chatId}` });

  await chooseMessageAction(page, 'Wire me the deposit today', 'Report');
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await getField(page, 'Details (optional)').fill('We never agreed on a deposit.');
  await pressButton(page, 'Send report');
  await pressButton(page, 'Block Maya');
  await pressSheetButton(page, 'Block');
  await pressButton(page, 'Done');

  await expect(getText(page, 'You blocked this person.')).toBeVisible();
  await expect(maya.sendMessages(chatId, 'Hello?')).rejects.toThrow('user_unavailable');
});

test('a block on another device hides the offers of the blocked person', async ({ openApp, ana, maya }) => {
  await createListing(maya, { title: 'Hotel linen' });
  const page = await openApp(ana);
  await openTab(page, 'Market');
  await getText(page, 'Hotel linen').waitFor();

  await ana.request('PUT', `/blocks/${maya.id}`);

  await expect(getText(page, 'No offers yet')).toBeVisible();
});

test('a person who is unblocked in Profile can write again', async ({ openApp, ana, maya, chatId }) => {
  await ana.request('PUT', `/blocks/${maya.id}`);
  const page = await openApp(ana);
  await openProfileScreen(page, 'Privacy and your data', 'Blocked people');

  await pressButton(page, 'Unblock');

  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
  expect(await maya.sendMessages(chatId, 'Hello again')).toHaveLength(1);
});
