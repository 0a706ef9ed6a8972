import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { LUCA, NINA, TOM } from './support/account';
import { goOffline } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { createClient, createDeal } from './support/crm';
import { createDraft, declineDocument, sendDocument, signDocument } from './support/documents';
import { chooseFiles, closeSheet, getButton, getField, getText, openTab, pressButton } from './support/page-actions';
import { holdRequests } from './support/pending-requests';
import { captureRequestStates, failRequests } from './support/request-states';
import { overrideResponse } from './support/response-overrides';
import { createPdfFile } from './support/sample-files';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';
import { waitForSealing } from './support/sealing';

const NOTE = 'Prices as we discussed on Tuesday. Deliveries start in February.';
const NEXT_WEEK = dayjs().add(7, 'day').format('YYYY-MM-DD');
const DOCUMENT_URL = /\/documents\/[0-9a-f-]{36}$/;

async function openDocumentList(page: Page) {
  await openTab(page, 'Documents');
  await page.getByRole('searchbox', { name: 'Search by title or person' }).waitFor();
  return page;
}

test('the list, and documents in each state', async ({ createAccount, openApp, inbox, ana, maya }) => {
  test.slow();
  const [nina, tom] = [await createAccount(NINA), await createAccount(TOM)];
  const cancelled = await sendDocument(ana, { title: 'Pop-up terms', signers: [maya] });
  await ana.request('POST', `/documents/${cancelled.id}/cancel`);
  const draft = await createDraft(ana, { title: 'Catering terms', signers: [LUCA.email] });
  const declined = await sendDocument(ana, { title: 'Price list', signers: [tom, maya] });
  await declineDocument(tom, declined.id, 'Wrong delivery terms');
  const completed = await sendDocument(ana, { title: 'Equipment lease', signers: [tom] });
  await signDocument(tom, completed.id, inbox);
  const pending = await sendDocument(ana, {
    title: 'Mutual NDA',
    signers: [ana, nina, LUCA.email, tom],
    deadline: NEXT_WEEK,
  });
  await signDocument(ana, pending.id, inbox);
  await sendDocument(maya, { signers: [ana, maya], note: NOTE });
  await waitForSealing(ana, completed.id);
  const page = await openDocumentList(await openApp(ana));
  await getText(page, pending.title).waitFor();
  await captureScreen(page, 'documents-list');

  const states = [
    { name: 'waiting', document: pending },
    { name: 'completed', document: completed },
    { name: 'preparing-copy', document: completed, changes: { sealedFile: null, certificateFile: null } },
    { name: 'completed-invisible-seal', document: completed, changes: { sealMode: 'invisible' } },
    { name: 'completed-without-seal', document: completed, changes: { sealMode: 'untouched', sealedFile: null } },
    { name: 'declined', document: declined },
    { name: 'draft-without-signers', document: draft, changes: { signers: [] } },
    { name: 'draft-invisible-seal', document: draft, changes: { sealMode: 'invisible' } },
    { name: 'draft-without-seal', document: draft, changes: { sealMode: 'untouched' } },
    { name: 'cancelled', document: cancelled },
  ];
  for (const { name, document, changes } of states) {
    if (changes) await overrideResponse(page, ana, `/documents/${document.id}`, changes);
    await pressButton(page, new RegExp(`^${document.title}`));
    await getText(page, 'Read the document').waitFor();
    await captureScreen(page, `documents-${name}`);
    await pressButton(page, 'Back');
  }

  await page.getByRole('searchbox').fill('invoice');
  await getText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'documents-list-no-results');

  const tomPage = await openApp(tom, { path: `documents/${pending.id}` });
  await getText(tomPage, /^Each entry is chained/).scrollIntoViewIfNeeded();
  await captureScreen(tomPage, 'documents-later-signer');

  await ana.request('POST', `/documents/${pending.id}/cancel`);
  await getText(tomPage, 'No longer available').waitFor();
  await captureScreen(tomPage, 'documents-not-found');
});

test('request states of the list and of a document', async ({ openApp, ana, maya }) => {
  await sendDocument(maya, { signers: [ana] });
  await captureRequestStates('documents-list', {
    urlPattern: /\/documents\?/,
    openPreviousScreen: () => openApp(ana),
    openScreen: openDocumentList,
  });
  await captureRequestStates('documents-detail', {
    urlPattern: DOCUMENT_URL,
    openPreviousScreen: async () => openDocumentList(await openApp(ana)),
    openScreen: (page) => pressButton(page, /^Supply agreement/),
  });
});

test('a cached document after a server error and offline', async ({ openApp, ana, maya, chatId }) => {
  await sendDocument(ana, { signers: [ana, maya], note: NOTE, chatId });
  const page = await openDocumentList(await openApp(ana));
  await pressButton(page, /^Supply agreement/);
  await pressButton(page, 'More options');
  await captureScreen(page, 'documents-menu');

  await closeSheet(page);
  await pressButton(page, 'Back');
  await failRequests(page, DOCUMENT_URL);
  await pressButton(page, /^Supply agreement/);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'documents-cached-error');

  await goOffline(page);
  await captureScreen(page, 'documents-cached-offline');
});

test('uploading a file', async ({ openApp, ana }) => {
  const page = await openDocumentList(await openApp(ana));
  await getText(page, 'No documents yet').waitFor();
  await captureScreen(page, 'documents-list-empty');

  const textFile = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Plain text') };
  await chooseFiles(page, () => pressButton(page, 'Choose a PDF'), textFile);
  await getText(page, /isn’t a PDF/).waitFor();
  await captureScreen(page, 'documents-upload-refused');

  await failRequests(page, '**/documents');
  await chooseFiles(page, () => pressButton(page, 'Choose another file'), createPdfFile());
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'documents-upload-failed');

  await holdRequests(page, '**/documents');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'documents-uploading');
});

test('documents in the CRM', async ({ openApp, ana, maya }) => {
  const client = await createClient(ana, { email: maya.person.email });
  const clientPage = await openApp(ana, { path: `clients/${client.id}` });
  await pressButton(clientPage, 'Get signed');
  await captureScreen(clientPage, 'documents-upload-prompt');

  const deal = await createDeal(ana, { clientId: client.id });
  const dealPage = await openApp(ana, { path: `deals/${deal.id}` });
  await pressButton(dealPage, 'Attach a document');
  await captureScreen(dealPage, 'documents-picker-empty');

  await sendDocument(ana, { signers: [maya] });
  await getText(dealPage, /^Waiting for Maya/).waitFor();
  await captureScreen(dealPage, 'documents-picker');
});

test('editing a draft', async ({ openApp, ana, maya }) => {
  await ana.openChatWith(maya);
  const { id } = await createDraft(ana, { signers: [TOM.email], note: NOTE, deadline: NEXT_WEEK });
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, 'Add a signer');
  await captureScreen(page, 'documents-add-signer');

  await pressButton(page, /^Maya Okafor/);
  await getText(page, '2. Maya Okafor').waitFor();
  await captureScreen(page, 'documents-draft');

  await pressButton(page, /^2\. /);
  await captureScreen(page, 'documents-signer-menu');

  await closeSheet(page);
  await failRequests(page, '**/send');
  await pressButton(page, 'Send for signing');
  await getText(page, /^Something went wrong/).waitFor();
  await getText(page, /^Sending locks/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-draft-failed');

  await getField(page, 'Title').fill('');
  await pressButton(page, 'Save');
  await captureScreen(page, 'documents-draft-invalid');
});

test('documents on a small phone in Spanish', async ({ openApp, inbox, ana, maya }) => {
  const title = 'Contrato marco de suministro de café tostado para hoteles';
  await createDraft(ana, { title: 'Arrendamiento', signers: [maya, TOM.email] });
  await sendDocument(ana, { title: 'Confidencialidad', signers: [NINA.email, maya] });
  const { id } = await sendDocument(maya, { title, signers: [maya, ana, TOM.email], deadline: NEXT_WEEK });
  await signDocument(maya, id, inbox);
  const page = await openApp(ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Documentos');
  await getText(page, title).waitFor();
  await captureScreen(page, 'documents-list-small');

  await pressButton(page, /^Contrato marco/);
  await getButton(page, 'Firmar').waitFor();
  await captureScreen(page, 'documents-detail-small');

  await getText(page, 'Historial').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-signers-small');

  await pressButton(page, 'Atrás');
  await pressButton(page, /^Arrendamiento/);
  await getText(page, 'Añadir firmante').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-draft-small');
});
