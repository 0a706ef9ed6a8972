import { createHash } from 'node:crypto';

import { type Account, ANA, MAYA, TOM } from './support/account';
import { createDraft, declineDocument, sendDocument, signDocument, signOnScreen } from './support/documents';
import { expect, test } from './support/fixtures';
import type { Inbox } from './support/inbox';
import { getButton, getField, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import {
  appendByte,
  downloadAttachment,
  dragField,
  drawSignature,
  getViewer,
  placeFields,
  selectField,
  shareFile,
  verifyInApp,
  waitForPageImage,
  waitForSealing,
} from './support/sealing';

async function createSealedDocument(owner: Account, signer: Account, inbox: Inbox) {
  const { id } = await sendDocument(owner, { signers: [signer] });
  await signDocument(signer, id, inbox);
  return waitForSealing(owner, id);
}

test.describe('viewer', () => {
  test('loads only the pages near the screen', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await createDraft(maya, { signers: [], pageCount: 30 });
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await pressButton(page, /Read the document/);
    await waitForPageImage(page);

    await getViewer(page).getByRole('heading', { name: 'Page 30 of 30' }).scrollIntoViewIfNeeded();

    await waitForPageImage(page, 30);
    expect(await getViewer(page).locator('img[src]').count()).toBeLessThan(6);
  });

  test('gives the text of a page to screen readers', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await createDraft(maya, { signers: [], pageCount: 1 });
    const page = await openApp(maya, { path: `documents/${draft.id}` });

    await pressButton(page, /Read the document/);

    await expect(getViewer(page).getByRole('paragraph')).toContainText('Prices and payment', { timeout: 30_000 });
  });

  test('loads a failed page again on retry', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await createDraft(maya, { signers: [], pageCount: 1 });
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await page.route('**/pages/1/image', (route) => route.abort());
    await pressButton(page, /Read the document/);
    const retryButton = getViewer(page).getByRole('button', { name: /Retry/ });
    await retryButton.waitFor();
    await page.unrouteAll();

    await retryButton.click();

    await waitForPageImage(page);
  });
});

test.describe('fields', () => {
  test('a dragged field is saved where it was dropped', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await createDraft(maya, { signers: [ANA.email, TOM.email] });
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await pressButton(page, /^Signature boxes/);
    await pressButton(page, 'Last page');
    await page.getByRole('tab', { name: TOM.email }).click();
    await pressButton(page, 'Signature');

    const pageImage = page.getByRole('img', { name: 'Page 2' });
    await dragField(page, getButton(page, `Signature box for ${TOM.email}`), pageImage, { x: 0.3, y: 0.8 });
    await pressButton(page, 'Save');

    await expect(getText(page, /^Placed for 1 of 2/)).toBeVisible();
    const [field] = (await maya.request('GET', `/documents/${draft.id}`)).signers[1].signatureFields;
    expect(field.pageNumber).toBe(2);
    expect(field.x + field.width / 2).toBeCloseTo(0.3, 1);
    expect(field.y + field.height / 2).toBeCloseTo(0.8, 1);
  });

  test('a removed field is gone after saving', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await placeFields(maya, await createDraft(maya, { signers: [ANA.email] }));
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await pressButton(page, /^Signature boxes/);

    await selectField(getButton(page, `Signature box for ${ANA.email}`));
    await pressButton(page, 'Remove');
    await pressButton(page, 'Save');

    await expect(getText(page, /^Optional\. Without them/)).toBeVisible();
  });

  test('selecting a field selects its signer', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await placeFields(maya, await createDraft(maya, { signers: [ANA.email, TOM.email] }));
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await pressButton(page, /^Signature boxes/);

    await selectField(getButton(page, `Signature box for ${TOM.email}`));

    await expect(page.getByRole('tab', { name: TOM.email, selected: true })).toBeVisible();
  });

  test('the page picker opens at the current page', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await placeFields(maya, await createDraft(maya, { signers: [ANA.email], pageCount: 60 }), 60);
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await pressButton(page, /^Signature boxes/);

    await pressButton(page, 'Page 60 of 60');

    await expect(page.getByRole('radio', { name: 'Page 60, 2 boxes' })).toBeInViewport();
  });

  test('“Where I sign” scrolls to the signer’s field', async ({ createAccount, openApp }) => {
    const maya = await createAccount(MAYA);
    const draft = await placeFields(maya, await createDraft(maya, { signers: [maya], pageCount: 30 }), 30);
    const page = await openApp(maya, { path: `documents/${draft.id}` });
    await pressButton(page, /Read the document/);

    await pressButton(page, 'Where I sign');

    await expect(getText(page, 'Page 30 of 30')).toBeVisible();
  });

  test('a signer sees where they sign and who has signed', async ({ createAccount, openApp, inbox }) => {
    const [maya, ana] = [await createAccount(MAYA), await createAccount(ANA)];
    const { id } = await placeFields(maya, await createDraft(maya, { signers: [maya, ana] }));
    await maya.request('POST', `/documents/${id}/send`);
    await signDocument(maya, id, inbox);
    const page = await openApp(ana, { path: `documents/${id}` });

    await pressButton(page, /Read the document/);

    await expect(getViewer(page).getByText('You sign here')).toBeVisible();
    await expect(getViewer(page).getByText(MAYA.displayName)).toBeVisible();
  });
});

test.describe('signatures', () => {
  test('a drawn signature survives a restart and is used to sign', async ({ createAccount, openApp, inbox }) => {
    const [maya, ana] = [await createAccount(MAYA), await createAccount(ANA)];
    const { id } = await sendDocument(maya, { signers: [ana] });
    const page = await openApp(ana, { path: `documents/${id}` });
    await pressButton(page, /Read the document/);
    await pressButton(page, 'Draw instead');
    await drawSignature(page);
    await pressSheetButton(page, 'Use this signature');

    await page.goto(new URL(`/documents/${id}`, page.url()).href);
    await pressButton(page, /Read the document/);
    await signOnScreen(page, inbox, ANA.email);

    const [stroke] = (await waitForSealing(maya, id)).signers[0].strokes;
    expect(stroke.length).toBeGreaterThan(20);
  });

  test('a name that cannot be printed is spelled before signing', async ({ createAccount, openApp, inbox }) => {
    const [maya, david] = [await createAccount(MAYA), await createAccount({ ...TOM, displayName: 'דוד לוי' })];
    const { id } = await sendDocument(maya, { signers: [david] });
    const page = await openApp(david, { path: `documents/${id}` });
    await pressButton(page, /Read the document/);

    await pressButton(page, 'Spell it');
    await getField(page, 'Name in other letters').fill('David Levi');
    await pressSheetButton(page, 'Save');
    await signOnScreen(page, inbox, TOM.email);

    expect((await waitForSealing(maya, id)).signers[0].printedName).toBe('David Levi');
  });
});

test.describe('sealed files', () => {
  test('the completion e-mail has the signed copy and the certificate', async ({ createAccount, inbox }) => {
    await createSealedDocument(await createAccount(MAYA), await createAccount(ANA), inbox);

    const email = await inbox.waitForEmail(ANA.email, ({ subject }) => subject.startsWith('Everyone has signed'));

    expect(email.attachments).toEqual(['Supply agreement (signed).pdf', 'Supply agreement (certificate).pdf']);
  });

  test('a shared signed copy is verified in the app by its hash alone', async ({ createAccount, openApp, inbox }) => {
    const maya = await createAccount(MAYA);
    const { id } = await createSealedDocument(maya, await createAccount(ANA), inbox);
    const page = await openApp(maya, { path: `documents/${id}` });
    const signedCopy = await shareFile(page, 'Share: Signed copy');
    await pressButton(page, 'Back');
    await openTab(page, 'Documents');
    await pressButton(page, 'Verify a document');

    const [lookup] = await Promise.all([page.waitForRequest('**/verify/lookup'), verifyInApp(page, signedCopy)]);

    await expect(getText(page, 'Genuine signed copy')).toBeVisible();
    expect(lookup.postDataJSON()).toEqual({ sha256: createHash('sha256').update(signedCopy.buffer).digest('hex') });
  });

  test('the public page confirms the certificate of a declined document', async ({ createAccount, server, page }) => {
    const [maya, ana] = [await createAccount(MAYA), await createAccount(ANA)];
    const { id } = await sendDocument(maya, { signers: [ana] });
    await declineDocument(ana, id, 'Wrong delivery terms');
    const certificate = await downloadAttachment(server.apiUrl, maya, (await waitForSealing(maya, id)).certificateFile);
    await page.goto(`${server.apiUrl}/verify`);

    await page.getByLabel('Choose a PDF').setInputFiles(certificate);

    await expect(page.getByRole('status')).toContainText('Genuine certificate of a declined document');
  });

  test('the public page rejects a changed signed copy', async ({ createAccount, inbox, server, page }) => {
    const maya = await createAccount(MAYA);
    const { sealedFile } = await createSealedDocument(maya, await createAccount(ANA), inbox);
    const changedCopy = appendByte(await downloadAttachment(server.apiUrl, maya, sealedFile));
    await page.goto(`${server.apiUrl}/verify`);

    await page.getByLabel('Choose a PDF').setInputFiles(changedCopy);

    await expect(page.getByRole('status')).toContainText('Changed, or not signed here');
  });
});
