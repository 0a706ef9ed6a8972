import type { Page } from '@playwright/test';

import { type Account, ANA, MAYA, TOM } from './support/account';
import { pickPerson, sendText } from './support/chat-actions';
import { sendDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import { getNotificationPermission, registerPushToken, tapNotification } from './support/notifications';
import { getButton, getField, getText, pressButton, setAppVisibility } from './support/page-actions';

function waitForRequest(page: Page, method: string, path: string) {
  return page.waitForResponse((response) => response.request().method() === method && response.url().endsWith(path));
}

/** Opens the app, allows notifications and returns to the chat list. */
async function openAppWithPushes(openApp: (account: Account, options: object) => Promise<Page>, account: Account) {
  const page = await openApp(account, { path: 'settings/notifications' });
  await Promise.all([waitForRequest(page, 'PUT', '/me/push-token'), pressButton(page, 'Turn on notifications')]);
  await pressButton(page, 'Back');
  return page;
}

test('acceptance 2: a phone in the background gets a direct message as a push', async ({
  createAccount,
  openApp,
  inbox,
}) => {
  const mayaPage = await openAppWithPushes(openApp, await createAccount(MAYA));
  await setAppVisibility(mayaPage, 'hidden');
  const anaPage = await openApp(await createAccount(ANA));
  await pressButton(anaPage, 'Start chat');
  await pickPerson(anaPage, MAYA);

  await sendText(anaPage, 'hello');

  expect(await inbox.waitForPush(MAYA.email)).toMatchObject({ title: ANA.displayName, body: 'hello' });
});

test('a phone whose socket died silently gets a push', async ({ createAccount, openApp, inbox }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  const page = await openAppWithPushes(openApp, maya);
  await page.routeWebSocket(/\/socket$/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (!String(frame).includes('message.new')) socket.send(frame);
    });
  });
  await Promise.all([waitForRequest(page, 'PUT', '/me/push-token'), page.reload()]);

  await ana.sendMessages(await ana.openChatWith(maya), 'Are you there?');

  expect(await inbox.waitForPush(MAYA.email)).toMatchObject({ body: 'Are you there?' });
});

for (const isColdStart of [false, true]) {
  test(`tapping a push opens its chat ${isColdStart ? 'from a cold start' : 'in the running app'}`, async ({
    createAccount,
    openApp,
    inbox,
  }) => {
    const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
    const page = await openAppWithPushes(openApp, maya);
    await setAppVisibility(page, 'hidden');
    await ana.sendMessages(await ana.openChatWith(maya), 'The beans ship today');
    const push = await inbox.waitForPush(MAYA.email);

    await setAppVisibility(page, 'visible');
    await tapNotification(page, push, { isColdStart });

    await expect(getField(page, 'Message')).toBeVisible();
    await expect(getText(page, 'The beans ship today')).toBeVisible();
  });
}

test('tapping a push opens a cached chat at its first unread message', async ({ createAccount, openApp, inbox }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  const chatId = await maya.openChatWith(ana);
  await maya.sendMessages(chatId, 'What is in stock?');
  const page = await openAppWithPushes(openApp, maya);
  await getText(page, 'You: What is in stock?').waitFor();
  await setAppVisibility(page, 'hidden');
  await ana.sendMessages(chatId, ...Array.from({ length: 30 }, (_value, index) => `Item ${index + 1}`));

  await tapNotification(page, await inbox.waitForPush(MAYA.email));
  await setAppVisibility(page, 'visible');

  await expect(getText(page, 'Unread messages')).toBeInViewport();
});

test('tapping a signature request opens its document from a cold start', async ({ createAccount, openApp, inbox }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  const page = await openAppWithPushes(openApp, maya);
  const document = await sendDocument(ana, { signers: [maya] });
  const push = await inbox.waitForPush(MAYA.email, ({ data }) => data.category === 'signing');

  await tapNotification(page, push, { isColdStart: true });

  await expect(getText(page, document.title).first()).toBeVisible();
  await expect(getButton(page, 'Back')).toBeVisible();
});

test('permission is asked after the first message, not at launch', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana, { path: `chats/${await ana.openChatWith(await createAccount(TOM))}` });
  await getField(page, 'Message').waitFor();
  expect(await getNotificationPermission(page)).toBe('undetermined');

  await sendText(page, 'hello');

  await expect.poll(() => getNotificationPermission(page)).toBe('granted');
});

test('“Hide message text” keeps the text out of the pushes to every phone', async ({
  createAccount,
  openApp,
  inbox,
}) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  await registerPushToken(await createAccount(MAYA));
  const page = await openApp(maya, { path: 'settings/notifications' });
  await Promise.all([
    waitForRequest(page, 'PATCH', '/me/notification-settings'),
    page.getByRole('switch', { name: 'Hide message text' }).click(),
  ]);

  await ana.sendMessages(await ana.openChatWith(maya), 'The price is confidential');

  expect(await inbox.waitForPush(MAYA.email)).toMatchObject({ title: ANA.displayName, body: 'New message' });
});
