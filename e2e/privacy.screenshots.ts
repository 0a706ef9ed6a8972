import { randomUUID } from 'node:crypto';

import { type Account, LUCA, TOM } from './support/account';
import { chooseMessageAction } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { sendDocument } from './support/documents';
import { createListing, createOrder } from './support/market';
import { enterCode, getField, getText, openTab, pressButton } from './support/page-actions';
import { openProfileScreen } from './support/profile-actions';
import { failRequests } from './support/request-states';
import { overrideResponse } from './support/response-overrides';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

async function createOpenWork(seller: Account, buyer: Account, chatId: string) {
  await seller.sendMessages(chatId, 'Good morning!', 'The samples ship today.', 'I’ll send the agreement next.');
  await seller.request('POST', '/chats/groups', { clientKey: randomUUID(), title: 'Lobby café', userIds: [buyer.id] });
  await createListing(seller, { title: 'Decaf blend' });
  await createOrder(buyer, await createListing(seller));
  await sendDocument(seller, { signers: [buyer] });
}

test('privacy and export', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Privacy and your data');
  await captureScreen(page, 'privacy-menu');

  await pressButton(page, /^Blocked people/);
  await captureScreen(page, 'privacy-blocked-empty');

  await pressButton(page, 'Back');
  await pressButton(page, /^Export my data/);
  await captureScreen(page, 'privacy-export-new');

  await pressButton(page, 'Create export');
  await getText(page, 'Your export is ready').waitFor();
  await captureScreen(page, 'privacy-export-ready');

  const { dataExport } = await ana.request('GET', '/me/export');
  for (const status of ['pending', 'failed']) {
    await overrideResponse(page, ana, '/me/export', { dataExport: { ...dataExport, status } });
    await pressButton(page, 'Back');
    await pressButton(page, /^Export my data/);
    await captureScreen(page, `privacy-export-${status}`);
  }
});

test('account deletion', async ({ openApp, inbox, ana, maya, chatId }) => {
  await createOpenWork(ana, maya, chatId);
  const page = await openApp(ana);
  await openProfileScreen(page, 'Delete account');
  await getText(page, '2 offers').waitFor();
  await captureScreen(page, 'privacy-deletion');

  await getText(page, 'Shown as from “Deleted user”.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-deletion-end');

  await pressButton(page, 'Send me the code');
  await enterCode(page, await inbox.waitForCode(ana.person.email));
  await captureScreen(page, 'privacy-deletion-code');
});

test('reporting and blocking', async ({ openApp, createAccount, ana, maya, chatId }) => {
  for (const person of [TOM, LUCA]) await ana.request('PUT', `/blocks/${(await createAccount(person)).id}`);
  await maya.sendMessages(chatId, 'Wire me the deposit today');
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await chooseMessageAction(page, 'Wire me the deposit today', 'Report');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'moderation-report-invalid');

  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await failRequests(page, '**/reports');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'moderation-report-failed');

  await page.unrouteAll();
  await pressButton(page, 'Send report');
  await getText(page, 'Thanks for telling us').waitFor();
  await captureScreen(page, 'moderation-report-sent');

  await pressButton(page, 'Block Maya');
  await captureScreen(page, 'moderation-block');

  const listPage = await openApp(ana);
  await openProfileScreen(listPage, 'Privacy and your data', 'Blocked people');
  await getText(listPage, TOM.displayName).waitFor();
  await captureScreen(listPage, 'privacy-blocked');
});

test('privacy on a small phone in Spanish', async ({ openApp, ana, maya, chatId }) => {
  await createOpenWork(ana, maya, chatId);
  await ana.request('POST', '/me/export');
  const page = await openApp(ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Perfil');
  await pressButton(page, 'Eliminar cuenta');
  await getText(page, '2 ofertas').waitFor();
  await captureScreen(page, 'privacy-deletion-small');

  await pressButton(page, /^Descarga antes tus datos/);
  await getText(page, 'Tu exportación está lista').waitFor();
  await captureScreen(page, 'privacy-export-small');
});

test('public pages', async ({ page, server }) => {
  for (const name of ['privacy', 'terms', 'support', 'delete-account']) {
    await page.goto(`${server.apiUrl}/${name}`);
    await captureScreen(page, `page-${name}`);
  }

  await getField(page, 'The e-mail you sign in with').fill('ana@solis-roasters.example');
  await pressButton(page, 'Send me the code');
  await getField(page, 'Code').fill('000000');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'page-delete-account-code');
});
