import { attachFile, getDeliveryIcon, goOffline, sendText } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { getButton, getField, getText, pressButton } from './support/page-actions';
import { failRequests } from './support/request-states';
import { createPhotoFile } from './support/sample-files';

function createFile(sizeBytes = 1000) {
  return { name: 'prices.xlsx', mimeType: 'application/octet-stream', buffer: Buffer.alloc(sizeBytes, 1) };
}

test('a photo with a caption opens full screen', async ({ openApp, ana, maya, chatId }) => {
  const path = `chats/${chatId}`;
  const [anaPage, mayaPage] = [await openApp(ana, { path }), await openApp(maya, { path })];
  await attachFile(anaPage, createPhotoFile());
  await getButton(anaPage, 'Remove teal.png').waitFor();
  await sendText(anaPage, 'The new label');
  await getText(mayaPage, 'The new label').waitFor();

  await pressButton(mayaPage, 'Photo');

  await expect(mayaPage.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1200);
});

test('a photo that fails to load is loaded by Retry', async ({ openApp, ana, maya, chatId }) => {
  const attachment = await maya.upload('label.png', createPhotoFile().buffer, 'photo');
  await maya.sendMessages(chatId, { attachmentId: attachment.id });
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await failRequests(page, /\/content$/);
  await pressButton(page, 'Photo');
  await getText(page, 'Couldn’t load the full-size photo.').waitFor();
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1200);
});

test('a file opens through the system sheet', async ({ openApp, ana, maya, chatId }) => {
  const attachment = await maya.upload('prices.xlsx', createFile().buffer);
  await maya.sendMessages(chatId, { attachmentId: attachment.id });
  const page = await openApp(ana, { path: `chats/${chatId}` });

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^prices\.xlsx/)]);

  expect(download.suggestedFilename()).toBe('prices.xlsx');
});

test('a slow upload shows progress and holds up no later text', async ({ openApp, ana, maya, chatId }) => {
  const path = `chats/${chatId}`;
  const [anaPage, mayaPage] = [await openApp(ana, { path }), await openApp(maya, { path })];
  await attachFile(anaPage, createFile(20_000_000));
  const devTools = await anaPage.context().newCDPSession(anaPage);
  await devTools.send('Network.enable');
  const slowNetwork = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 300_000 };
  await devTools.send('Network.emulateNetworkConditions', slowNetwork);
  await pressButton(anaPage, 'Send');
  await expect(anaPage.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute('aria-valuenow', /^[1-9]/);

  await sendText(anaPage, 'The file is on its way');

  await expect(getText(mayaPage, 'The file is on its way')).toBeVisible();
  await expect(getButton(anaPage, 'Cancel upload')).toBeVisible();
});

test('an upload is retried after a dropped connection', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await page.route('**/uploads/**', (route) => route.abort(), { times: 1 });
  await attachFile(page, createFile());

  await pressButton(page, 'Send');

  await expect(getDeliveryIcon(page, 'Sent')).toBeVisible();
});

test('a queued attachment survives a restart', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await attachFile(page, createFile());
  await goOffline(page);
  await pressButton(page, 'Send');
  await getDeliveryIcon(page, 'Waiting to send').waitFor();
  const appUrl = page.url();
  await page.goto('about:blank');

  await page.context().setOffline(false);
  await page.goto(appUrl);

  await expect(getButton(page, /^prices\.xlsx/)).toBeVisible();
});

test('an oversized file is refused and the typed text stays', async ({ openApp, ana, chatId }) => {
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getField(page, 'Message').fill('Here it is');

  await attachFile(page, createFile(26_214_401));

  await expect(getText(page, /^That file is larger than 25 MB/)).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('Here it is');
});
