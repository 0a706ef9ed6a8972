import { TOM } from './support/account';
import { chooseMessageAction, getDeliveryIcon, openChat, scrollUntilVisible, sendText } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { closeSheet, getButton, getField, getText, pressButton, pressSheetButton } from './support/page-actions';

function createTexts(count) {
  return Array.from({ length: count }, (_value, index) => `Line ${index + 1}`);
}

test('history pages upward to the first message', async ({ openApp, ana, chatId }) => {
  await ana.sendMessages(chatId, ...createTexts(120));
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await expect(getText(page, 'Line 120')).toBeInViewport();

  await scrollUntilVisible(getText(page, 'Line 1'), -1500);

  await expect(getText(page, 'Line 1')).toBeInViewport();
});

test('older messages load while a page of newer ones is still loading', async ({ openApp, ana, maya, chatId }) => {
  const messages = await maya.sendMessages(chatId, ...createTexts(120));
  await ana.request('POST', `/chats/${chatId}/read`, { sequence: messages[39].sequence });
  const page = await openApp(ana);
  await page.route(/messages\?after=/, () => undefined);
  await openChat(page, 'Maya Okafor');
  await scrollUntilVisible(getText(page, 'Line 66'), 600);

  await scrollUntilVisible(getText(page, 'Line 1'), -1500);

  await expect(getText(page, 'Line 1')).toBeInViewport();
});

test('a chat opens at its first unread message', async ({ openApp, ana, maya, chatId }) => {
  const messages = await maya.sendMessages(chatId, ...createTexts(120));
  await ana.request('POST', `/chats/${chatId}/read`, { sequence: messages[39].sequence });

  const page = await openApp(ana, { path: `chats/${chatId}` });

  await expect(getText(page, 'Unread messages')).toBeInViewport();
  await expect(getText(page, 'Line 41')).toBeInViewport();
});

test('the jump button goes to the latest message', async ({ openApp, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, ...createTexts(120));
  const page = await openApp(ana, { path: `chats/${chatId}` });

  await pressButton(page, 'Jump to latest');

  await expect(getText(page, 'Line 120')).toBeInViewport();
});

test('an arriving message scrolls into view', async ({ openApp, ana, maya, chatId }) => {
  await ana.sendMessages(chatId, ...createTexts(40));
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await expect(getText(page, 'Line 40')).toBeInViewport();

  await maya.sendMessages(chatId, 'Just arrived');

  await expect(getText(page, 'Just arrived')).toBeInViewport({ ratio: 1 });
});

test('pressing a quote goes to the original', async ({ openApp, ana, chatId }) => {
  const [original] = await ana.sendMessages(chatId, 'The original', ...createTexts(80));
  await ana.sendMessages(chatId, { text: 'A reply', replyToId: original.id });
  const page = await openApp(ana, { path: `chats/${chatId}` });

  await pressButton(page, 'You The original');

  await expect(page.getByTestId('marked-message').getByText('The original')).toBeInViewport();
});

test('deleting a message erases it from the other person’s quote', async ({ openApp, ana, maya, chatId }) => {
  await ana.sendMessages(chatId, 'Our margin is 40%');
  const path = `chats/${chatId}`;
  const [anaPage, mayaPage] = [await openApp(ana, { path }), await openApp(maya, { path })];
  await chooseMessageAction(mayaPage, 'Our margin is 40%', 'Reply');
  await sendText(mayaPage, 'Was that for me?');
  await getText(anaPage, 'Was that for me?').waitFor();

  await anaPage.getByRole('button', { name: 'Message options' }).first().click();
  await pressSheetButton(anaPage, 'Delete');
  await pressSheetButton(anaPage, 'Delete for everyone');

  await expect(getText(mayaPage, 'Message deleted')).toHaveCount(2);
});

test('Copy puts the text on the clipboard', async ({ openApp, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, 'PO 7731');
  const page = await openApp(ana, { path: `chats/${chatId}` });

  await chooseMessageAction(page, 'PO 7731', 'Copy');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('PO 7731');
});

test('an edit reaches the other person, marked as edited', async ({ openApp, ana, maya, chatId }) => {
  await ana.sendMessages(chatId, '18.05 a bag');
  const path = `chats/${chatId}`;
  const [anaPage, mayaPage] = [await openApp(ana, { path }), await openApp(maya, { path })];
  await chooseMessageAction(anaPage, '18.05 a bag', 'Edit');
  await getButton(anaPage, 'Save').waitFor();

  await getField(anaPage, 'Message').fill('18.50 a bag');
  await pressButton(anaPage, 'Save');

  await expect(getText(mayaPage, '18.50 a bag')).toBeVisible();
  await expect(getText(mayaPage, /^edited /)).toBeVisible();
});

test('leaving during an edit asks before discarding it', async ({ openApp, ana, chatId }) => {
  await ana.sendMessages(chatId, '18.05 a bag');
  const page = await openApp(ana);
  await openChat(page, 'Maya Okafor');
  await chooseMessageAction(page, '18.05 a bag', 'Edit');
  await getButton(page, 'Save').waitFor();
  await getField(page, 'Message').fill('18.50 a bag');

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

test('a chat to forward to is found by name', async ({ openApp, createAccount, ana, maya, chatId }) => {
  await ana.openChatWith(await createAccount(TOM));
  await maya.sendMessages(chatId, 'We need 40 boxes');
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await chooseMessageAction(page, 'We need 40 boxes', 'Forward');

  await page.getByRole('searchbox', { name: 'Search chats' }).fill('beck');

  await expect(page.getByRole('checkbox')).toHaveText([/Tom Becker/]);
});

test('a forwarded message reaches another chat', async ({ openApp, createAccount, ana, maya, chatId }) => {
  const tom = await createAccount(TOM);
  const tomPage = await openApp(tom, { path: `chats/${await ana.openChatWith(tom)}` });
  await maya.sendMessages(chatId, 'We need 40 boxes');
  const anaPage = await openApp(ana, { path: `chats/${chatId}` });
  await chooseMessageAction(anaPage, 'We need 40 boxes', 'Forward');

  await anaPage.getByRole('checkbox', { name: /Tom Becker/ }).click();
  await pressButton(anaPage, 'Forward to 1 chat');

  await expect(getText(tomPage, 'We need 40 boxes')).toBeVisible();
});

test('the sender sees when a message is read', async ({ openApp, ana, maya, chatId }) => {
  await ana.sendMessages(chatId, 'Samples are on their way');
  const anaPage = await openApp(ana, { path: `chats/${chatId}` });
  await getDeliveryIcon(anaPage, 'Sent').waitFor();

  await openChat(await openApp(maya), 'Ana Solís');

  await expect(getDeliveryIcon(anaPage, 'Read')).toBeVisible();
});

test('reading on one device clears the count on another', async ({ openApp, createAccount, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, 'one', 'two');
  const [phone, tablet] = [await openApp(ana), await openApp(await createAccount(ana.person))];
  await tablet.getByRole('tab', { name: 'Chats, 2' }).waitFor();

  await openChat(phone, 'Maya Okafor');

  await expect(tablet.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a draft is kept across a restart', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getField(page, 'Message').fill('About the March price list');

  await page.reload();

  await expect(getField(page, 'Message')).toHaveValue('About the March price list');
});

test('a saved quick reply can be inserted on another device', async ({ openApp, createAccount, ana, chatId }) => {
  const path = `chats/${chatId}`;
  const [phone, tablet] = [await openApp(ana, { path }), await openApp(await createAccount(ana.person), { path })];
  await pressButton(phone, 'Attach');
  await pressSheetButton(phone, 'Quick replies');
  await pressSheetButton(phone, 'New quick reply');
  await getField(phone, 'Text').fill('Thanks, received.');
  await pressSheetButton(phone, 'Save');
  await getButton(phone, 'Thanks, received.').waitFor();

  await pressButton(tablet, 'Attach');
  await pressSheetButton(tablet, 'Quick replies');
  await pressSheetButton(tablet, 'Thanks, received.');

  await expect(getField(tablet, 'Message')).toHaveValue('Thanks, received.');
});

test('an unsaved quick reply keeps its text when the sheet closes', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await pressButton(page, 'Attach');
  await pressSheetButton(page, 'Quick replies');
  await pressSheetButton(page, 'New quick reply');
  await getField(page, 'Text').fill('Thanks, received.');

  await closeSheet(page);
  await pressButton(page, 'Attach');
  await pressSheetButton(page, 'Quick replies');

  await expect(getField(page, 'Text')).toHaveValue('Thanks, received.');
});

test('the latest message stays in view when the keyboard takes space', async ({ openApp, ana, chatId }) => {
  await ana.sendMessages(chatId, ...createTexts(40));
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await expect(getText(page, 'Line 40')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getText(page, 'Line 40')).toBeInViewport({ ratio: 1 });
});
