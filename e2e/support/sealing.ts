import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './account';
import { chooseFiles, pressButton } from './page-actions';

const SEALING_TIMEOUT_MS = 60_000;

export function getViewer(page: Page) {
  return page.locator('iframe').filter({ visible: true }).contentFrame();
}

export async function waitForPageImage(page: Page, pageNumber = 1) {
  await getViewer(page).locator(`[data-number="${pageNumber}"][data-status="loaded"]`).waitFor({ timeout: 30_000 });
}

async function getBox(locator: Locator) {
  await locator.hover();
  return (await locator.boundingBox())!;
}

/** `force` is needed because the field's visible box covers its touch target. Both receive the gesture. */
export async function selectField(field: Locator) {
  await field.click({ force: true });
}

/** Drags `field` so that its centre lies at the given fractions of `pageImage`. */
export async function dragField(page: Page, field: Locator, pageImage: Locator, target: { x: number; y: number }) {
  await selectField(field);
  const pageBox = (await pageImage.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(pageBox.x + target.x * pageBox.width, pageBox.y + target.y * pageBox.height, { steps: 30 });
  await page.mouse.up();
}

/** Draws a row of loops on the open signature pad. */
export async function drawSignature(page: Page) {
  const pad = await getBox(page.getByRole('img', { name: 'Signature pad' }));
  const points = Array.from({ length: 70 }, (_value, index) => {
    const radius = 44 * Math.exp(-index / 28) + 6;
    return [pad.x + 70 + index * 3.2 - radius * 0.6 * Math.sin(index / 2), pad.y + 95 + radius * Math.cos(index / 2)];
  });
  await page.mouse.move(points[0][0], points[0][1]);
  await page.mouse.down();
  for (const [x, y] of points) await page.mouse.move(x, y);
  await page.mouse.up();
}

/** Places a signature field and a date field for each signer, side by side. */
export function placeFields(owner: Account, draft: { id: string; signers: { id: string }[] }, pageNumber = 1) {
  const placements = draft.signers.flatMap(({ id: requestId }, index) => [
    { requestId, pageNumber, type: 'signature', x: 0.12 + index * 0.42, y: 0.68, width: 0.34, height: 0.075 },
    { requestId, pageNumber, type: 'date', x: 0.12 + index * 0.42, y: 0.77, width: 0.17, height: 0.03 },
  ]);
  return owner.request('PUT', `/documents/${draft.id}/fields`, { placements });
}

/** Waits until the document has its certificate, and returns the document. */
export async function waitForSealing(account: Account, documentId: string) {
  const getDocument = () => account.request('GET', `/documents/${documentId}`);
  await expect.poll(async () => (await getDocument()).certificateFile, { timeout: SEALING_TIMEOUT_MS }).not.toBeNull();
  return getDocument();
}

export async function downloadAttachment(apiUrl: string, account: Account, file: { id: string; fileName: string }) {
  const headers = { Authorization: `Bearer ${account.tokens.accessToken}` };
  const response = await fetch(`${apiUrl}/attachments/${file.id}/content`, { headers });
  return { name: file.fileName, mimeType: 'application/pdf', buffer: Buffer.from(await response.arrayBuffer()) };
}

export type PdfFile = Awaited<ReturnType<typeof downloadAttachment>>;

/** Presses a share button, and returns the file that the share sheet receives. */
export async function shareFile(page: Page, buttonName: string): Promise<PdfFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/pdf',
    buffer: await readFile(await download.path()),
  };
}

export function appendByte(file: PdfFile): PdfFile {
  return { ...file, buffer: Buffer.concat([file.buffer, Buffer.from('\n')]) };
}

export function verifyInApp(page: Page, file: PdfFile) {
  return chooseFiles(page, () => pressButton(page, /^(Choose a PDF|Check another file|Elegir un PDF)$/), file);
}
