import { randomUUID } from 'node:crypto';

import { type Account, LUCA, TOM } from './support/account';
import { chooseMessageAction, goOffline } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { chooseFiles, enterCode, getField, getText, openTab, pressButton } from './support/page-actions';
import { createListing, openProfileScreen } from './support/profile-actions';
import { createPdfFile, createPhotoFile } from './support/sample-files';
import { captureScreen } from './support/screenshots';

async function createOpenWork(seller: Account, buyer: Account, chatId: string) {
  await seller.sendMessages(chatId, 'Good morning!', 'The samples ship today.', 'I’ll send the agreement next.');
  await seller.request('POST', '/chats/groups', { clientKey: randomUUID(), title: 'Lobby café', userIds: [buyer.id] });
  await createListing(seller, 'Decaf blend');
  const listing = await createListing(seller, 'House espresso');
  const price = { expectedPriceMinor: listing.priceMinor, expectedCurrency: listing.currency };
  await buyer.request('POST', '/orders', { clientKey: randomUUID(), listingId: listing.id, quantity: 12, ...price });

  const file = await seller.upload('Supply agreement.pdf', createPdfFile().buffer);
  const signers = [{ userId: buyer.id, order: 1 }];
  const draft = await seller.request('POST', '/documents', { clientKey: randomUUID(), attachmentId: file.id, signers });
  await seller.request('POST', `/documents/${draft.id}/send`);
}

test('profile and appearance', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page);
  await captureScreen(page, 'profile-tab');

  await pressButton(page, /^Appearance and language/);
  await captureScreen(page, 'profile-appearance');

  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');

  await chooseFiles(page, () => pressButton(page, 'Add photo'), createPhotoFile());
  await getText(page, 'Change photo').waitFor();
  await getField(page, 'Your name').fill('');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-edit-error');
});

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

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await goOffline(page);
  await pressButton(page, 'Delete account');
  await getText(page, 'Couldn’t load this').waitFor();
  await captureScreen(page, 'privacy-deletion-offline');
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
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await captureScreen(page, 'moderation-report');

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

test('a narrow phone in Spanish', async ({ openApp, ana, maya, chatId }) => {
  await createOpenWork(ana, maya, chatId);
  await ana.request('POST', '/me/export');
  const page = await openApp(ana, { viewport: { width: 320, height: 640 }, locale: 'es-ES' });
  await openTab(page, 'Perfil');
  await captureScreen(page, 'profile-tab-narrow');

  await pressButton(page, /^Apariencia e idioma/);
  await captureScreen(page, 'profile-appearance-narrow');

  await pressButton(page, 'Atrás');
  await pressButton(page, 'Eliminar cuenta');
  await getText(page, '2 ofertas').waitFor();
  await captureScreen(page, 'privacy-deletion-narrow');

  await pressButton(page, /^Descarga antes tus datos/);
  await getText(page, 'Tu exportación está lista').waitFor();
  await captureScreen(page, 'privacy-export-narrow');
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
