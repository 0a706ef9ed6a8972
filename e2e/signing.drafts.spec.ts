import type { Page } from '@playwright/test';

import { TOM } from './support/account';
import { test } from './support/chat-fixtures';
import { createDraft, declineDocument, sendDocument } from './support/documents';
import { expect } from './support/fixtures';
import {
  chooseFiles,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/page-actions';
import { createPdfFile } from './support/sample-files';

async function uploadFile(page: Page, file: ReturnType<typeof createPdfFile>) {
  await openTab(page, 'Documents');
  await chooseFiles(page, () => pressButton(page, 'Upload a PDF'), file);
}

test('an invited address finds the document after signing up', async ({ createAccount, openApp, inbox, maya }) => {
  const mayaPage = await openApp(maya);
  await uploadFile(mayaPage, createPdfFile());
  await getField(mayaPage, 'Title').fill('Packaging contract');
  await pressButton(mayaPage, 'Add a signer');
  await mayaPage.getByRole('searchbox').fill(TOM.email);
  await pressButton(mayaPage, new RegExp(`^${TOM.email}`));
  await getField(mayaPage, 'Note to the signers').fill('As we agreed');
  await pressButton(mayaPage, 'Send for signing');

  const invitation = await inbox.waitForEmail(TOM.email, ({ subject }) => subject.includes('Packaging contract'));
  const linkPath = invitation.body.match(/\/app\/(documents\/\S+)/)![1];
  const tomPage = await openApp(await createAccount(TOM), { path: linkPath });

  await expect(getText(tomPage, 'As we agreed')).toBeVisible();
  await expect(getButton(tomPage, 'Sign')).toBeEnabled();
});

test('a file is refused by its content, with the reason', async ({ openApp, maya }) => {
  const page = await openApp(maya);

  await uploadFile(page, { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Plain text') });

  await expect(getText(page, /^That file isn’t a PDF/)).toBeVisible();
  expect((await maya.request('GET', '/documents')).results).toEqual([]);
});

test('the owner joins the signers and moves to the front', async ({ openApp, ana, maya }) => {
  const { id } = await createDraft(maya, { signers: [ana] });
  const page = await openApp(maya, { path: `documents/${id}` });

  await pressButton(page, 'Add a signer');
  await pressButton(page, /^I sign too/);
  await pressButton(page, /^2\. You/);
  await pressSheetButton(page, 'Move up');
  await getText(page, '1. You').waitFor();
  await pressButton(page, 'Send for signing');

  await expect(getText(page, 'Your turn')).toBeVisible();
});

test('a deleted draft leaves the list', async ({ openApp, ana, maya }) => {
  await createDraft(maya, { signers: [ana] });
  const page = await openApp(maya);
  await openTab(page, 'Documents');
  await pressButton(page, /^Supply agreement/);

  await pressButton(page, 'Delete draft');
  await pressSheetButton(page, 'Delete draft');

  await expect(getText(page, 'No documents yet')).toBeVisible();
});

test('leaving a draft with an unsaved note asks first', async ({ openApp, ana, maya }) => {
  const { id } = await createDraft(maya, { signers: [ana] });
  const page = await openApp(maya, { path: `documents/${id}` });
  await getField(page, 'Note to the signers').fill('As we agreed');

  await pressButton(page, 'Back');

  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});

test('Send again opens a draft with the same note and signers', async ({ openApp, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana], note: 'As we agreed' });
  await declineDocument(ana, id, 'Wrong price');
  const page = await openApp(maya, { path: `documents/${id}` });

  await pressButton(page, 'Send again');

  await expect(getField(page, 'Note to the signers')).toHaveValue('As we agreed');
  await expect(getButton(page, /^Ana Solís/)).toBeVisible();
});

test('search finds a document by a signer’s name', async ({ openApp, ana, maya }) => {
  await createDraft(maya, { signers: [ana] });
  await createDraft(maya, { signers: [TOM.email], title: 'Equipment lease' });
  const page = await openApp(maya);
  await openTab(page, 'Documents');

  await page.getByRole('searchbox', { name: 'Search by title or person' }).fill('solis');

  await expect(getButton(page, /^(Supply agreement|Equipment lease)/)).toHaveText([/Supply agreement/]);
});

test('a search without results under a filter widens to all documents', async ({ openApp, maya }) => {
  await createDraft(maya, { signers: [] });
  const page = await openApp(maya);
  await openTab(page, 'Documents');
  await openTab(page, 'To sign');
  await page.getByRole('searchbox', { name: 'Search by title or person' }).fill('supply');

  await pressButton(page, 'Search all documents');

  await expect(getButton(page, /^Supply agreement/)).toBeVisible();
});
