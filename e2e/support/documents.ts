import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { Account } from './account';
import type { Inbox } from './inbox';
import { enterCode, getButton, pressButton, pressSheetButton } from './page-actions';
import { createPdfFile } from './sample-files';

interface DraftOptions {
  /** Accounts or addresses, which sign in this order. */
  signers: (Account | string)[];
  title?: string;
  pageCount?: number;
  chatId?: string;
  note?: string;
  deadline?: string;
}

export async function createDraft(owner: Account, { signers, title, pageCount, chatId, ...changes }: DraftOptions) {
  const file = createPdfFile(title, pageCount);
  const attachment = await owner.upload(file.name, file.buffer);
  const { id } = await owner.request('POST', '/documents', {
    clientKey: randomUUID(),
    attachmentId: attachment.id,
    chatId,
    signers: signers.map((signer, index) => ({
      ...(typeof signer === 'string' ? { email: signer } : { userId: signer.id }),
      order: index + 1,
    })),
  });
  return owner.request('PATCH', `/documents/${id}`, changes);
}

export async function sendDocument(owner: Account, options: DraftOptions) {
  const draft = await createDraft(owner, options);
  return owner.request('POST', `/documents/${draft.id}/send`);
}

async function getRequestPath(signer: Account, documentId: string) {
  const { turn } = await signer.request('GET', `/documents/${documentId}`);
  return `/signature-requests/${turn.requestId}`;
}

export async function signDocument(signer: Account, documentId: string, inbox: Inbox) {
  const path = await getRequestPath(signer, documentId);
  await signer.request('POST', `${path}/code`);
  const code = await inbox.waitForCode(signer.person.email);
  return signer.request('POST', `${path}/sign`, { code, consentVersion: '1' });
}

export async function declineDocument(signer: Account, documentId: string, reason: string) {
  return signer.request('POST', `${await getRequestPath(signer, documentId)}/decline`, { reason });
}

export function alterStoredFile(storageDirectory: string, attachmentId: string) {
  appendFileSync(join(storageDirectory, 'attachments', attachmentId, 'content'), '% altered');
}

/** On the review screen, agrees and opens the code sheet. */
export async function agreeAndRequestCode(page: Page) {
  await page.getByRole('checkbox', { name: 'I agree to sign' }).click({ timeout: 30_000 });
  await pressButton(page, /^(Send me the code|Enter my code)$/);
  await getButton(page, /^Send a new code/).waitFor();
}

export async function submitSigningCode(page: Page, code: string) {
  await enterCode(page, code);
  await pressSheetButton(page, 'Sign');
}

/** On the review screen, signs with the code that `email` receives. */
export async function signOnScreen(page: Page, inbox: Inbox, email: string) {
  await agreeAndRequestCode(page);
  await submitSigningCode(page, await inbox.waitForCode(email));
}
