import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './account';
import { getButton, openTab } from './page-actions';

const HOLD_DURATION_MS = 600;
const MILLISECONDS_PER_HOUR = 3_600_000;

export function createClient(owner: Account, fields: object = {}) {
  return owner.request('POST', '/clients', { clientKey: randomUUID(), name: 'Maya Okafor', ...fields });
}

export async function createDeal(owner: Account, { clientId, ...fields }: Record<string, unknown> = {}) {
  return owner.request('POST', '/deals', {
    clientKey: randomUUID(),
    clientId: clientId ?? (await createClient(owner)).id,
    title: 'Lobby coffee supply',
    amountMinor: 888_000,
    currency: 'USD',
    ...fields,
  });
}

export function createTask(owner: Account, title: string, hoursUntilDue: number, fields: object = {}) {
  const dueAt = new Date(Date.now() + hoursUntilDue * MILLISECONDS_PER_HOUR).toISOString();
  return owner.request('POST', '/tasks', { clientKey: randomUUID(), title, dueAt, ...fields });
}

export function createCsvFile(content: string | Buffer, name = 'clients.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
}

export async function openCrmSection(page: Page, name: string) {
  await openTab(page, 'CRM');
  await page.getByRole('tab', { name, exact: true }).click();
}

export function getColumn(page: Page, stageName: string) {
  return page.getByRole('group', { name: stageName, exact: true });
}

/** Presses a deal's card until it lifts, and keeps the pointer down. Returns the pointer's position. */
export async function holdDeal(page: Page, title: string) {
  const card = getButton(page, new RegExp(`^${title}`));
  await card.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  const { x, y, width, height } = (await card.first().boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
