import { MAYA } from './support/account';
import { getDeliveryIcon, goOffline, openChat, pickPerson, sendText } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { getButton, getField, getText, openTab, pressButton } from './support/page-actions';

test('acceptance 2: a message in a new chat arrives within 3 seconds', async ({ openApp, ana, maya }) => {
  const [anaPage, mayaPage] = [await openApp(ana), await openApp(maya)];
  await getText(mayaPage, 'No conversations yet').waitFor();
  await pressButton(anaPage, 'Start chat');
  await pickPerson(anaPage, MAYA);

  await sendText(anaPage, 'hello');

  await expect(getText(mayaPage, 'hello')).toBeVisible({ timeout: 3000 });
});

test('acceptance 3: an offline message shows a clock and is sent on reconnect', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getText(page, 'No messages yet').first().waitFor();
  await goOffline(page);

  await sendText(page, 'Reading it on the train');
  await expect(getDeliveryIcon(page, 'Waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getDeliveryIcon(page, 'Sent')).toBeVisible();
});

test('queued messages survive a restart and go out in order', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getField(page, 'Message').waitFor();
  await goOffline(page);
  for (const text of ['one', 'two', 'three']) await sendText(page, text);
  const appUrl = page.url();
  await page.goto('about:blank');

  await page.context().setOffline(false);
  await page.goto(appUrl);

  await expect(getDeliveryIcon(page, 'Sent')).toHaveCount(3);
  const { results } = await ana.request('GET', `/chats/${chatId}/messages`);
  expect(results.map((message) => message.text)).toEqual(['one', 'two', 'three']);
});

test('a conversation catches up on messages and deletions after a reconnect', async ({
  openApp,
  ana,
  maya,
  chatId,
}) => {
  const [earlierMessage] = await maya.sendMessages(chatId, 'Wrong price');
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getButton(page, 'Message options').waitFor();
  await goOffline(page);
  await maya.request('DELETE', `/messages/${earlierMessage.id}`);
  await maya.sendMessages(chatId, 'Right price');

  await page.context().setOffline(false);

  await expect(getText(page, 'Right price')).toBeVisible();
  await expect(getText(page, 'Message deleted')).toBeVisible();
});

test('cached chats stay readable on a start without the server', async ({ openApp, server, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, 'First question', 'Second question');
  const page = await openApp(ana);
  await openChat(page, 'Maya Okafor');
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('offlineCache'))).toContain('First question');
  await page.route(`${server.apiUrl}/**`, (route) => route.abort());

  await page.reload();
  await openChat(page, 'Maya Okafor');

  await expect(getText(page, 'First question')).toBeVisible();
});

test('a refused message is sent by Retry', async ({ openApp, ana, maya, chatId }) => {
  await maya.request('PUT', `/blocks/${ana.id}`);
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await sendText(page, 'Are you there?');
  await getText(page, 'Not sent. You can’t contact this person.').waitFor();
  await maya.request('DELETE', `/blocks/${ana.id}`);

  await pressButton(page, 'Retry');

  await expect(getDeliveryIcon(page, 'Sent')).toBeVisible();
});

test('a message of 4,001 characters is kept and cannot be sent', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });

  await getField(page, 'Message').fill('a'.repeat(4001));

  await expect(getText(page, 'Too long to send: 4,001 / 4,000')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('signing out warns of unsent messages', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getField(page, 'Message').waitFor();
  await goOffline(page);
  await sendText(page, 'Unsent');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');

  await pressButton(page, 'Sign out');

  await expect(getText(page, /^1 message hasn’t been sent yet/)).toBeVisible();
});
