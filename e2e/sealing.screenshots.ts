import type { Page } from '@playwright/test';

import { ANA, MAYA, TOM } from './support/account';
import { goOffline } from './support/chat-actions';
import { createDraft, sendDocument, signDocument } from './support/documents';
import { test } from './support/fixtures';
import { closeSheet, getButton, getField, getText, pressButton, pressSheetButton } from './support/page-actions';
import { captureRequestStates, failRequests } from './support/request-states';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';
import {
  appendByte,
  downloadAttachment,
  dragField,
  drawSignature,
  placeFields,
  selectField,
  verifyInApp,
  waitForPageImage,
  waitForSealing,
} from './support/sealing';

async function prepareViewer(page: Page) {
  await waitForPageImage(page);
  // axe posts messages between frames, and on each one expo-linking opens the page's address as a deep link.
  await page.evaluate(() => history.replaceState(null, '', '/'));
}

test('placing fields', async ({ createAccount, openApp }) => {
  const [maya, ana] = [await createAccount(MAYA), await createAccount(ANA)];
  const draft = await placeFields(maya, await createDraft(maya, { signers: [maya, ana], pageCount: 4 }), 4);
  const page = await openApp(maya, { path: `documents/${draft.id}` });
  await pressButton(page, /^Signature boxes/);
  const pageImage = page.getByRole('img', { name: 'Page 4' });
  await page.getByRole('progressbar').filter({ visible: true }).waitFor({ state: 'hidden', timeout: 30_000 });
  await dragField(page, getButton(page, `Signature box for ${ANA.displayName}`), pageImage, { x: 0.7, y: 0.71 });
  await captureScreen(page, 'sealing-field-editor');

  await pressButton(page, 'Page 4 of 4');
  await captureScreen(page, 'sealing-field-editor-pages');

  await closeSheet(page);
  await failRequests(page, '**/fields');
  await pressButton(page, 'Save');
  await captureScreen(page, 'sealing-field-editor-failed');

  const smallPage = await openApp(maya, { path: `documents/${draft.id}`, ...SMALL_SPANISH_PHONE });
  await pressButton(smallPage, /^Casillas de firma/);
  await selectField(getButton(smallPage, `Casilla de firma de ${MAYA.displayName}`));
  await captureScreen(smallPage, 'sealing-field-editor-small');
});

test('drawing a signature', async ({ createAccount, openApp, inbox }) => {
  const [maya, ana] = [await createAccount(MAYA), await createAccount(ANA)];
  const { id } = await placeFields(maya, await createDraft(maya, { signers: [maya, ana], pageCount: 1 }));
  await maya.request('POST', `/documents/${id}/send`);
  await signDocument(maya, id, inbox);
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, /Read the document/);
  await prepareViewer(page);
  await captureScreen(page, 'sealing-review-fields');

  await pressButton(page, 'Draw instead');
  await drawSignature(page);
  await captureScreen(page, 'sealing-signature-pad');

  await pressSheetButton(page, 'Use this signature');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Where I sign');
  await captureScreen(page, 'sealing-review-drawn');
});

test('spelling a name', async ({ createAccount, openApp }) => {
  const david = await createAccount({ ...TOM, displayName: 'דוד לוי' });
  const { id } = await sendDocument(await createAccount(MAYA), { signers: [david], pageCount: 1 });
  const page = await openApp(david, { path: `documents/${id}` });
  await pressButton(page, /Read the document/);
  await prepareViewer(page);
  await captureScreen(page, 'sealing-unprintable-name');

  await pressButton(page, 'Spell it');
  await getField(page, 'Name in other letters').fill('דוד Levi');
  await pressSheetButton(page, 'Save');
  await getText(page, /can’t print that name/).waitFor();
  await captureScreen(page, 'sealing-spell-name');
});

test('sealed files and verification', async ({ createAccount, openApp, inbox, server }) => {
  const [maya, ana] = [await createAccount(MAYA), await createAccount(ANA)];
  const { id } = await sendDocument(maya, { signers: [ana] });
  await signDocument(ana, id, inbox);
  const signedCopy = await downloadAttachment(server.apiUrl, maya, (await waitForSealing(maya, id)).sealedFile);

  const page = await openApp(maya, { path: `documents/${id}` });
  await pressButton(page, /^Signature certificate/);
  await prepareViewer(page);
  await captureScreen(page, 'sealing-viewer-certificate');

  await page.goto(`${server.appUrl}/verify`);
  await getButton(page, 'Choose a PDF').waitFor();
  await captureScreen(page, 'sealing-verify');
  await verifyInApp(page, signedCopy);
  await getText(page, 'Genuine signed copy').waitFor();
  await captureScreen(page, 'sealing-verify-genuine');
  await goOffline(page);
  await verifyInApp(page, signedCopy);
  await captureScreen(page, 'sealing-verify-offline');
  await page.context().setOffline(false);

  const smallPage = await openApp(maya, { path: 'verify', ...SMALL_SPANISH_PHONE });
  await verifyInApp(smallPage, appendByte(signedCopy));
  await getText(smallPage, 'Modificado, o no firmado aquí').waitFor();
  await captureScreen(smallPage, 'sealing-verify-changed-small');

  await page.goto(`${server.apiUrl}/verify`);
  await page.getByLabel('Choose a PDF').setInputFiles(signedCopy);
  await page.getByText('Genuine signed copy').waitFor();
  await captureScreen(page, 'sealing-public-page');
});

for (const [name, buttonName] of Object.entries({ viewer: /Read the document/, 'field-editor': /^Signature boxes/ })) {
  test(`request states of the ${name}`, async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await createDraft(maya, { signers: [maya] });
    await captureRequestStates(`sealing-${name}`, {
      urlPattern: /\/preview$/,
      async openPreviousScreen() {
        const page = await openApp(maya, { path: `documents/${draft.id}` });
        await getButton(page, buttonName).waitFor();
        return page;
      },
      openScreen: (page) => pressButton(page, buttonName),
    });
  });
}
