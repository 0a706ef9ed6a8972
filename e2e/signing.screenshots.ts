import { TOM } from './support/account';
import { goOffline, openChat } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import {
  agreeAndRequestCode,
  alterStoredFile,
  sendDocument,
  signDocument,
  signOnScreen,
  submitSigningCode,
} from './support/documents';
import {
  closeSheet,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/page-actions';
import { captureRequestStates, failRequests } from './support/request-states';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';
import { waitForPageImage, waitForSealing } from './support/sealing';

test('signing last', async ({ openApp, inbox, ana, maya, chatId }) => {
  await maya.sendMessages(chatId, 'Great. Here’s the agreement.');
  const { id } = await sendDocument(maya, { signers: [maya, ana], pageCount: 4, chatId });
  await signDocument(maya, id, inbox);
  const page = await openApp(ana);
  await openChat(page, maya.person.displayName);
  await getButton(page, 'Review and sign').waitFor();
  await captureScreen(page, 'signing-chat-card');

  await pressButton(page, /^Supply agreement/);
  await getButton(page, 'Sign').waitFor();
  await captureScreen(page, 'documents-detail');

  await pressButton(page, 'Sign');
  await waitForPageImage(page);
  await captureScreen(page, 'signing-review');

  await pressButton(page, /Learn more$/);
  await captureScreen(page, 'signing-consent');

  await closeSheet(page);
  await agreeAndRequestCode(page);
  await submitSigningCode(page, '000000');
  await getText(page, /^That code is wrong/).waitFor();
  await captureScreen(page, 'signing-wrong-code');

  await submitSigningCode(page, await inbox.waitForCode(ana.person.email));
  await waitForSealing(ana, id);
  await getText(page, 'Signed copy').waitFor();
  await captureScreen(page, 'signing-completed');
});

test('signing first', async ({ openApp, inbox, ana, maya }) => {
  await sendDocument(maya, { signers: [ana, maya, TOM.email] });
  const page = await openApp(ana);
  await openTab(page, 'Documents');
  await pressButton(page, /^Supply agreement/);
  await pressButton(page, 'Sign');
  await signOnScreen(page, inbox, ana.person.email);
  await getText(page, 'You’ve signed').waitFor();
  await captureScreen(page, 'signing-signed');

  await pressButton(page, 'Done');
  await pressButton(page, /Read the document$/);
  await waitForPageImage(page);
  await captureScreen(page, 'signing-review-waiting');
});

test('declining', async ({ openApp, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, 'Decline');
  await pressSheetButton(page, 'Decline to sign');
  await captureScreen(page, 'signing-decline-invalid');

  await failRequests(page, '**/decline');
  await getField(page, 'Reason').fill('Wrong delivery terms');
  await pressSheetButton(page, 'Decline to sign');
  await captureScreen(page, 'signing-decline-failed');
});

test('request states of the review', async ({ openApp, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  await captureRequestStates('signing-review', {
    urlPattern: /\/preview$/,
    async openPreviousScreen() {
      const page = await openApp(ana, { path: `documents/${id}` });
      await getButton(page, 'Sign').waitFor();
      return page;
    },
    openScreen: (page) => pressButton(page, /Read the document$/),
  });
});

test('a lockout and a changed file', async ({ server, openApp, ana, maya }) => {
  const { attachment } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana);
  await openTab(page, 'Documents');
  await pressButton(page, /^Supply agreement/);
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);
  for (const refusal of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Signing is locked until/]) {
    await submitSigningCode(page, '000000');
    await getText(page, refusal).waitFor();
  }
  await captureScreen(page, 'signing-locked');

  alterStoredFile(server.storageDirectory, attachment.id);
  await pressButton(page, 'Back');
  await pressButton(page, /Read the document$/);
  await getText(page, /We’ve told the sender/).waitFor();
  await captureScreen(page, 'signing-changed');

  await pressButton(page, 'Signers and history');
  await captureScreen(page, 'documents-changed');
});

test('the code sheet offline', async ({ openApp, ana, maya, chatId }) => {
  await sendDocument(maya, { signers: [ana], chatId });
  const page = await openApp(ana);
  await openChat(page, maya.person.displayName);
  await pressButton(page, 'Review and sign');
  await agreeAndRequestCode(page);
  await goOffline(page);
  await captureScreen(page, 'signing-code-offline');
});

test('signing on a small phone in Spanish', async ({ openApp, inbox, ana, maya }) => {
  const { id } = await sendDocument(maya, { title: 'Contrato de suministro', signers: [ana] });
  const page = await openApp(ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Documentos');
  await pressButton(page, /^Contrato/);
  await pressButton(page, 'Firmar');
  await waitForPageImage(page);
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'signing-review-small');

  await pressButton(page, 'Enviarme el código');
  await page
    .getByRole('textbox')
    .first()
    .fill(await inbox.waitForCode(ana.person.email));
  await captureScreen(page, 'signing-code-small');

  await pressSheetButton(page, 'Firmar');
  await waitForSealing(ana, id);
  await getText(page, 'Copia firmada').waitFor();
  await captureScreen(page, 'signing-completed-small');
});
