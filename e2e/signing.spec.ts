import { TOM } from './support/account';
import { attachFile, goOffline } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import {
  agreeAndRequestCode,
  alterStoredFile,
  sendDocument,
  signOnScreen,
  submitSigningCode,
} from './support/documents';
import { expect } from './support/fixtures';
import {
  enterCode,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  setAppVisibility,
} from './support/page-actions';
import { createPdfFile } from './support/sample-files';

function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

test('a PDF in a chat is sent for signing, and both people see it complete', async ({
  openApp,
  inbox,
  ana,
  maya,
  chatId,
}) => {
  const mayaPage = await openApp(maya, { path: `chats/${chatId}` });
  const anaPage = await openApp(ana, { path: `chats/${chatId}` });

  await attachFile(mayaPage, createPdfFile());
  await pressButton(mayaPage, 'Send');
  await pressButton(mayaPage, 'Request signature');
  await pressButton(mayaPage, 'Send for signing');
  await expect(getText(mayaPage, 'Waiting for Ana')).toBeVisible();

  await pressButton(anaPage, 'Review and sign');
  await signOnScreen(anaPage, inbox, ana.person.email);
  await expect(getText(anaPage, 'Signed by everyone')).toBeVisible();
  await pressButton(anaPage, 'Back to chat');

  await expect(getText(anaPage, 'Completed')).toBeVisible();
  await expect(getText(mayaPage, 'Ana signed with an e-mail code')).toBeVisible();
  await expect(getText(mayaPage, /^[0-9a-f]{8} [0-9a-f]{8} … [0-9a-f]{8}$/)).toBeVisible();
  await inbox.waitForEmail(maya.person.email, ({ subject }) => subject.startsWith('Everyone has signed'));
});

test('acceptance 5: signers sign in order', async ({ createAccount, openApp, inbox, ana, maya }) => {
  const tom = await createAccount(TOM);
  const { id, signers } = await sendDocument(maya, { signers: [ana, tom] });
  const tomPage = await openApp(tom, { path: `documents/${id}` });
  const anaPage = await openApp(ana, { path: `documents/${id}` });

  await expect(getText(tomPage, /^Ana must sign first/)).toBeVisible();
  await expect(getButton(tomPage, 'Sign')).toBeDisabled();
  await expect(tom.request('POST', `/signature-requests/${signers[1].id}/code`)).rejects.toThrow('signer_out_of_turn');

  await pressButton(anaPage, 'Sign');
  await signOnScreen(anaPage, inbox, ana.person.email);
  await expect(getText(anaPage, 'You’ve signed')).toBeVisible();
  await pressButton(tomPage, 'Sign');
  await signOnScreen(tomPage, inbox, tom.person.email);
  await pressButton(tomPage, 'Done');

  await expect(getText(tomPage, 'Completed')).toBeVisible();
  await expect(tomPage.getByRole('listitem')).toContainText([
    'Maya created the document',
    'Maya sent it to 2 signers',
    'Ana viewed it',
    'Ana signed with an e-mail code',
    'You viewed it',
    'You signed with an e-mail code',
    'Signed by everyone',
  ]);
});

test('acceptance 6: a changed file cannot be signed', async ({ server, openApp, inbox, ana, maya }) => {
  const { id, attachment } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);

  alterStoredFile(server.storageDirectory, attachment.id);
  await submitSigningCode(page, await inbox.waitForCode(ana.person.email));

  await expect(getText(page.getByRole('dialog'), /^Document changed/)).toBeVisible();
  expect((await maya.request('GET', `/documents/${id}`)).status).toBe('pending');
  await inbox.waitForEmail(maya.person.email, ({ subject }) => subject.startsWith('Document changed'));
});

test('a changed file is not shown for review', async ({ server, openApp, ana, maya }) => {
  const { id, attachment } = await sendDocument(maya, { signers: [ana] });
  alterStoredFile(server.storageDirectory, attachment.id);
  const page = await openApp(ana, { path: `documents/${id}` });

  await pressButton(page, 'Sign');

  await expect(getText(page, /We’ve told the sender/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeHidden();
});

test('acceptance 7: five wrong codes lock signing for an hour', async ({ openApp, inbox, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);
  const code = await inbox.waitForCode(ana.person.email);

  for (const remainder of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await submitSigningCode(page, createWrongCode(code));
    await expect(getText(page, `That code is wrong. ${remainder} left.`)).toBeVisible();
  }
  await submitSigningCode(page, createWrongCode(code));

  await expect(getText(page, /^Too many wrong codes. Signing is locked until/)).toBeVisible();
  const { turn } = await ana.request('GET', `/documents/${id}`);
  expect(Math.round((Date.parse(turn.lockedUntil) - Date.now()) / 300_000) * 5).toBe(60);
  const signature = ana.request('POST', `/signature-requests/${turn.requestId}/sign`, { code, consentVersion: '1' });
  await expect(signature).rejects.toThrow('code_locked');
});

test('the code sheet keeps its digits across a switch to the mail app', async ({ openApp, inbox, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);
  await enterCode(page, await inbox.waitForCode(ana.person.email));

  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await pressSheetButton(page, 'Sign');

  await expect(getText(page, 'Signed by everyone')).toBeVisible();
});

test('the code still works after the phone has closed the app', async ({ openApp, inbox, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana, { path: `documents/${id}` });
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);
  const code = await inbox.waitForCode(ana.person.email);

  await page.reload();
  await pressButton(page, 'Sign');
  await agreeAndRequestCode(page);
  await submitSigningCode(page, code);

  await expect(getText(page, 'Signed by everyone')).toBeVisible();
});

test('the owner sees the reason of a decline', async ({ openApp, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const mayaPage = await openApp(maya, { path: `documents/${id}` });
  const anaPage = await openApp(ana, { path: `documents/${id}` });

  await pressButton(anaPage, 'Decline');
  await getField(anaPage, 'Reason').fill('Wrong delivery terms');
  await pressSheetButton(anaPage, 'Decline to sign');

  await expect(getText(mayaPage, 'Ana Solís declined: “Wrong delivery terms”')).toBeVisible();
});

test('cancelling closes the document on the signer’s screen', async ({ openApp, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const anaPage = await openApp(ana, { path: `documents/${id}` });
  const mayaPage = await openApp(maya, { path: `documents/${id}` });
  await getText(anaPage, 'Your turn').waitFor();

  await pressButton(mayaPage, 'More options');
  await pressSheetButton(mayaPage, 'Cancel the request');
  await getText(mayaPage, 'Cancel this request?').waitFor();
  await pressSheetButton(mayaPage, 'Cancel the request');

  await expect(getText(anaPage, 'No longer available')).toBeVisible();
});

test('signing is disabled offline', async ({ openApp, ana, maya }) => {
  const { id } = await sendDocument(maya, { signers: [ana] });
  const page = await openApp(ana, { path: `documents/${id}` });
  await expect(getButton(page, 'Sign')).toBeEnabled();

  await goOffline(page);

  await expect(getText(page, 'Connect to sign')).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeDisabled();
});

test('a new request appears live in the tab’s count and under To sign', async ({ openApp, ana, maya }) => {
  const page = await openApp(ana);
  await openTab(page, 'Documents');
  await getText(page, 'No documents yet').waitFor();

  await sendDocument(maya, { signers: [ana] });
  await page.getByRole('tab', { name: 'To sign · 1' }).click();

  await expect(page.getByRole('tab', { name: 'Documents, 1' })).toBeVisible();
  await expect(getButton(page, /^Supply agreement/)).toBeVisible();
});
