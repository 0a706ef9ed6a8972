import { randomUUID } from 'node:crypto';

import { DANIEL, LUCA, NINA, TOM } from './support/account';
import { attachFile, goOffline, openChat, sendText } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { getButton, getField, getText, longPress, pressButton, pressSheetButton } from './support/page-actions';
import { createPdfFile, createPhotoFile } from './support/sample-files';
import { captureScreen } from './support/screenshots';

test.describe.configure({ timeout: 300_000 });

async function writeConversation(ana, maya, chatId) {
  const [question, mistake] = await maya.sendMessages(chatId, 'Can you do 40 bags a month from February?', 'Oops');
  await maya.request('DELETE', `/messages/${mistake.id}`);
  const [answer] = await ana.sendMessages(chatId, { text: 'Yes, at 18.50 a bag.', replyToId: question.id });
  await maya.request('POST', `/chats/${chatId}/read`, { sequence: answer.sequence });
  const { name, buffer } = createPdfFile('Supply agreement', 4);
  const attachmentId = (await maya.upload(name, buffer)).id;
  await maya.sendMessages(chatId, 'Great. Questions go to billing@northwind.example or +1 202 555 0143.', {
    text: 'Here’s the agreement.',
    attachmentId,
  });
}

test('chat list and conversation', async ({ openApp, createAccount, ana, maya, chatId }) => {
  const [tom, nina, luca, daniel] = [
    await createAccount(TOM),
    await createAccount(NINA),
    await createAccount(LUCA),
    await createAccount(DANIEL),
  ];
  const tomChatId = await ana.openChatWith(tom);
  await tom.sendMessages(tomChatId, { attachmentId: (await tom.upload('invoice-42.xlsx', Buffer.alloc(48_000))).id });
  await ana.request('PUT', `/chats/${tomChatId}/mute`, { isMuted: true });
  await ana.sendMessages(await ana.openChatWith(nina), 'Sending the samples today');
  await ana.openChatWith(luca);
  const group = { clientKey: randomUUID(), title: 'Harbor Café team', userIds: [tom.id, nina.id] };
  const groupId = (await ana.request('POST', '/chats/groups', group)).id;
  await ana.request('POST', `/chats/${groupId}/members`, { userIds: [daniel.id] });
  const photo = await nina.upload('cup.png', createPhotoFile('sienna').buffer, 'photo');
  await nina.sendMessages(groupId, { text: 'This is the roast we want', attachmentId: photo.id }, 'تمام، شكرا جزيلا');
  await tom.sendMessages(groupId, 'Delivery at 7 works for us');
  await writeConversation(ana, maya, chatId);

  const page = await openApp(ana);
  await openChat(page, 'Luca Ferri');
  await captureScreen(page, 'chats-conversation-empty');
  await getField(page, 'Message').fill('About the March price list');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats-list');

  await openChat(page, 'Harbor Café team');
  await captureScreen(page, 'chats-group');
  await pressButton(page, 'Photo');
  await captureScreen(page, 'chats-photo');
  await pressButton(page, 'Back');
  await pressButton(page, 'Chat info');
  await captureScreen(page, 'chats-group-info');
  await pressButton(page, 'Add people');
  await captureScreen(page, 'chats-add-members');
  for (let count = 0; count < 3; count += 1) await pressButton(page, 'Back');

  await openChat(page, 'Maya Okafor');
  await pressButton(page, 'Chat info');
  await captureScreen(page, 'chats-info');
  await pressButton(page, 'Back');
  await longPress(getText(page, 'Yes, at 18.50 a bag.'));
  await captureScreen(page, 'chats-message-menu');
  await pressSheetButton(page, 'Forward');
  await page.getByRole('checkbox', { name: /Tom Becker/ }).click();
  await captureScreen(page, 'chats-forward');
  await pressButton(page, 'Back');

  await ana.request('PUT', `/quick-replies/${randomUUID()}`, { text: 'Thanks, received. We ship within two days.' });
  await pressButton(page, 'Attach');
  await pressSheetButton(page, 'Quick replies');
  await getButton(page, /^Thanks, received/).waitFor();
  await captureScreen(page, 'chats-quick-replies');
  await page.mouse.click(195, 40);

  await goOffline(page);
  await sendText(page, 'Reading it on the train now');
  await captureScreen(page, 'chats-conversation-offline');
  await attachFile(page, createPhotoFile());
  await captureScreen(page, 'chats-attachment-caption');
  await pressButton(page, 'Send');
  await captureScreen(page, 'chats-attachment-queued');
});

test('a refused message on a small phone in Spanish', async ({ openApp, ana, maya, chatId }) => {
  await writeConversation(ana, maya, chatId);
  await maya.request('PUT', `/blocks/${ana.id}`);
  const page = await openApp(ana, { viewport: { width: 320, height: 640 }, locale: 'es-ES' });
  await getButton(page, /^Maya Okafor/).waitFor();
  await captureScreen(page, 'chats-list-small-es');

  await pressButton(page, /^Maya Okafor/);
  await getField(page, 'Mensaje').fill('¿Lo firmamos hoy?');
  await pressButton(page, 'Enviar');
  await getButton(page, 'Descartar').waitFor();
  await captureScreen(page, 'chats-refused-small-es');
});

test('loading and error states', async ({ openApp, server, ana }) => {
  const page = await openApp(ana);
  await getText(page, 'No conversations yet').waitFor();
  await page.addInitScript(() => sessionStorage.removeItem('offlineCache'));
  let failRequest;
  await page.route(
    (url) => url.origin === server.apiUrl && url.pathname === '/chats',
    (route) => (failRequest = () => route.fulfill({ status: 502, headers: { 'Access-Control-Allow-Origin': '*' } })),
  );
  await page.reload();
  await getText(page, 'Search messages').waitFor();
  await captureScreen(page, 'chats-loading');

  await failRequest();
  await captureScreen(page, 'chats-error');
});
