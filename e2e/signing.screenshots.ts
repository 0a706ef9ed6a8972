import { appendFileSync } from 'node:fs';
import path from 'node:path';

import dayjs from 'dayjs';

import { LUCA, NINA, TOM } from './support/account';
import { goOffline, openChat } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import {
  agreeAndRequestCode,
  createDraft,
  declineDocument,
  sendDocument,
  signDocument,
  submitSigningCode,
} from './support/documents';
import { chooseFiles, getButton, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import { createPdfFile } from './support/sample-files';
import { captureScreen } from './support/screenshots';

const NOTE = 'Prices as we discussed on Tuesday. Deliveries start in February.';
const NEXT_WEEK = dayjs().add(7, 'day').format('YYYY-MM-DD');

test('the list, and documents in each state', async ({ createAccount, openApp, inbox, ana, maya }) => {
  test.slow();
  const [nina, tom] = [await createAccount(NINA), await createAccount(TOM)];
  await createDraft(ana, { title: 'Catering terms', signers: [LUCA.email] });
  const priceList = await sendDocument(ana, { title: 'Price list 2027', signers: [tom, maya] });
  await declineDocument(tom, priceList.id, 'Wrong delivery terms');
  const lease = await sendDocument(ana, { title: 'Equipment lease', signers: [tom] });
  await signDocument(tom, lease.id, inbox);
  const nda = await sendDocument(ana, {
    title: 'Mutual NDA',
    signers: [ana, nina, LUCA.email, tom],
    deadline: NEXT_WEEK,
  });
  await signDocument(ana, nda.id, inbox);
  await sendDocument(maya, { signers: [ana, maya] });
  const page = await openApp(ana);

  await openTab(page, 'Documents');
  await getText(page, 'Mutual NDA').waitFor();
  await page.locator('img').nth(4).waitFor();
  await captureScreen(page, 'documents-list');

  await pressButton(page, /^Equipment lease/);
  await getText(page, 'Signed copy').waitFor();
  await captureScreen(page, 'documents-completed');

  await pressButton(page, 'Back');
  await pressButton(page, /^Price list/);
  await getButton(page, 'Send again').waitFor();
  await captureScreen(page, 'documents-declined');

  await pressButton(page, 'Back');
  await pressButton(page, /^Mutual NDA/);
  await getButton(page, 'Remind Nina').waitFor();
  await captureScreen(page, 'documents-waiting');

  await pressButton(page, 'More options');
  await captureScreen(page, 'documents-menu');

  const tomPage = await openApp(tom, { path: `documents/${nda.id}` });
  await getText(tomPage, /must sign first/).waitFor();
  await getText(tomPage, /^Each entry is chained/).scrollIntoViewIfNeeded();
  await captureScreen(tomPage, 'documents-later-signer');
});

test('preparing a document', async ({ openApp, ana, maya }) => {
  const page = await openApp(ana);
  await openTab(page, 'Documents');
  await getText(page, 'No documents yet').waitFor();
  await captureScreen(page, 'documents-empty');

  const textFile = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Plain text') };
  await chooseFiles(page, () => pressButton(page, 'Choose a PDF'), textFile);
  await getText(page, /isn’t a PDF/).waitFor();
  await captureScreen(page, 'documents-refused');

  await page.route('**/documents', () => undefined, { times: 1 });
  await chooseFiles(page, () => pressButton(page, 'Choose another file'), createPdfFile());
  await getText(page, /^Checking the file/).waitFor();
  await captureScreen(page, 'documents-uploading');

  const { id } = await createDraft(ana, { signers: [maya, TOM.email], note: NOTE, deadline: NEXT_WEEK });
  const draftPage = await openApp(ana, { path: `documents/${id}` });
  await pressButton(draftPage, 'Add a signer');
  await captureScreen(draftPage, 'documents-add-signer');

  await pressButton(draftPage, /^I sign too/);
  await getText(draftPage, '3. You').waitFor();
  await captureScreen(draftPage, 'documents-draft');

  await getText(draftPage, /^Sending locks/).scrollIntoViewIfNeeded();
  await captureScreen(draftPage, 'documents-draft-options');

  await pressButton(draftPage, /^2\. /);
  await captureScreen(draftPage, 'documents-signer-menu');
});

test('signing', async ({ openApp, inbox, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, 'Great. Here’s the agreement.');
  const { id } = await sendDocument(maya, { signers: [maya, ana], pageCount: 4, chatId });
  await signDocument(maya, id, inbox);
  const page = await openApp(ana);
  await openChat(page, maya.person.displayName);
  await getButton(page, 'Review and sign').waitFor();
  await captureScreen(page, 'documents-chat-card');

  await pressButton(page, /^Supply agreement/);
  await getButton(page, 'Sign').waitFor();
  await captureScreen(page, 'documents-detail');

  await pressButton(page, 'Decline');
  await pressSheetButton(page, 'Decline to sign');
  await captureScreen(page, 'documents-decline');

  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Sign');
  await getText(page, /^My name, e-mail/).waitFor();
  await captureScreen(page, 'documents-review');

  await pressButton(page, /Learn more$/);
  await captureScreen(page, 'documents-consent');

  await pressSheetButton(page, 'Done');
  await agreeAndRequestCode(page);
  await submitSigningCode(page, '000000');
  await getText(page, /^That code is wrong/).waitFor();
  await captureScreen(page, 'documents-code');

  await submitSigningCode(page, await inbox.waitForCode(ana.person.email));
  await getText(page, 'Signed copy').waitFor();
  await captureScreen(page, 'documents-confirmation');
});

test('obstacles to signing', async ({ server, openApp, ana, maya }) => {
  const { attachment } = await sendDocument(maya, { signers: [ana], note: NOTE, deadline: NEXT_WEEK });
  const page = await openApp(ana);
  await openTab(page, 'Documents');
  await pressButton(page, /^Supply agreement/);
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);
  for (let attempt = 0; attempt < 5; attempt++) {
    await Promise.all([page.waitForResponse(/\/sign$/), submitSigningCode(page, '000000')]);
    await getText(page, /^(That code is wrong|Too many)/)
      .first()
      .waitFor();
  }
  await getText(page, /Signing is locked until/).waitFor();
  await captureScreen(page, 'documents-locked');

  appendFileSync(path.join(server.storageDirectory, 'attachments', attachment.id, 'content'), '% altered');
  await pressButton(page, 'Back');
  await pressButton(page, /Read the document$/);
  await getText(page, /We’ve told the sender/).waitFor();
  await captureScreen(page, 'documents-changed');

  const lease = await sendDocument(maya, { title: 'Equipment lease', signers: [ana], note: NOTE });
  const offlinePage = await openApp(ana, { path: `documents/${lease.id}` });
  await getButton(offlinePage, 'Sign').waitFor();
  await goOffline(offlinePage);
  await captureScreen(offlinePage, 'documents-offline');
});

test('a narrow phone in Spanish', async ({ openApp, inbox, ana, maya }) => {
  const title = 'Contrato marco de suministro de café tostado para hoteles';
  await createDraft(ana, { title: 'Arrendamiento', signers: [maya, TOM.email] });
  await sendDocument(ana, { title: 'Confidencialidad', signers: [NINA.email, maya] });
  const { id } = await sendDocument(maya, { title, signers: [maya, ana, TOM.email], deadline: NEXT_WEEK });
  await signDocument(maya, id, inbox);
  const page = await openApp(ana, { viewport: { width: 320, height: 640 }, locale: 'es-ES' });

  await openTab(page, 'Documentos');
  await getText(page, title).waitFor();
  await captureScreen(page, 'documents-narrow-list');

  await pressButton(page, /^Arrendamiento/);
  await getText(page, 'Añadir firmante').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-narrow-draft');

  await pressButton(page, 'Atrás');
  await pressButton(page, /^Contrato marco/);
  await getButton(page, 'Firmar').waitFor();
  await captureScreen(page, 'documents-narrow-detail');

  await getText(page, 'Historial').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-narrow-signers');

  await pressButton(page, 'Firmar');
  await getText(page, /^Mi nombre/).waitFor();
  await captureScreen(page, 'documents-narrow-review');
});
