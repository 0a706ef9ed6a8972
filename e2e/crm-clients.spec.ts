import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { ANA, MAYA } from './support/account';
import { createClient, createCsvFile, createDeal, createTask, openCrmSection } from './support/crm';
import { expect, test } from './support/fixtures';
import { chooseFiles, getButton, getField, getText, pressButton, pressSheetButton } from './support/page-actions';

async function startImport(page: Page, content: string | Buffer) {
  await openCrmSection(page, 'Clients');
  await pressButton(page, 'Import or export');
  await pressSheetButton(page, /^Import clients/);
  await chooseFiles(page, () => pressButton(page, 'Choose a file'), createCsvFile(content));
}

test('a client that is added by hand is found without its accents', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createClient(ana);
  const page = await openApp(ana);
  await openCrmSection(page, 'Clients');

  await pressButton(page, 'New client');
  await getField(page, 'Name').fill('José Peña');
  await pressButton(page, 'Save');
  await getButton(page, 'Get signed').waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('pena');

  await expect(getText(page, 'Maya Okafor')).toBeHidden();
  await expect(getText(page, 'José Peña')).toBeVisible();
});

test('a duplicate warning opens the existing client', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createClient(ana, { phone: '+1 202 555 0143' });
  const page = await openApp(ana);
  await openCrmSection(page, 'Clients');

  await pressButton(page, 'New client');
  await getField(page, 'Phone').fill('(202) 555-0143');
  await expect(getText(page, 'Maya Okafor already has this phone number.')).toBeVisible();
  await pressButton(page, 'Open');

  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});

test('a chat participant becomes a client without revealing an address', async ({ createAccount, openApp }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  const page = await openApp(ana, { path: `chats/${await ana.openChatWith(maya)}` });

  await pressButton(page, /Maya Okafor/);
  await pressButton(page, /client/i);

  await expect(getText(page, 'On Handsel')).toBeVisible();
  await expect(getText(page, MAYA.email)).toBeHidden();
});

test('Chat links the account at the address of an unlinked client', async ({ createAccount, openApp }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  const client = await createClient(ana, { email: MAYA.email });
  const page = await openApp(ana, { path: `clients/${client.id}` });

  await pressButton(page, 'Chat');

  await expect(getField(page, 'Message')).toBeVisible();
  expect((await ana.request('GET', `/clients/${client.id}`)).linkedUser.id).toBe(maya.id);
});

test('Chat offers an invitation when the address has no account', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana, { path: `clients/${(await createClient(ana, { email: MAYA.email })).id}` });

  await pressButton(page, 'Chat');
  await pressSheetButton(page, /^Invite/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('/app');
});

test('deleting a client says how many deals and tasks go with it', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  const deal = await createDeal(ana);
  await createTask(ana, 'Send the quote', 2, { dealId: deal.id });
  await createTask(ana, 'Call', 2, { clientId: deal.client.id });
  const page = await openApp(ana);
  await openCrmSection(page, 'Clients');
  await pressButton(page, /^Maya Okafor/);

  await pressButton(page, 'Delete client');
  await expect(page.getByRole('dialog')).toContainText('1 deal and 2 tasks will be deleted too.');
  await pressSheetButton(page, 'Delete client');

  await expect(getText(page, 'No clients yet')).toBeVisible();
});

test('an import follows the changed mapping and skips duplicate and invalid rows', async ({
  createAccount,
  openApp,
}) => {
  const ana = await createAccount(ANA);
  await createClient(ana, { name: 'Tom Becker' });
  const page = await openApp(ana);
  const content = 'Client list\r\n\r\nName;Shop;E-mail\r\nJosé Peña;Peña e Hijos;\r\nTom Becker;;\r\nZoë;;zoe@\r\n';
  await startImport(page, Buffer.from(content, 'latin1'));

  await page.getByLabel('Shop', { exact: true }).selectOption('Company');
  await pressButton(page, 'Continue');
  await expect(page.getByLabel('Duplicates: 1')).toBeVisible();
  await expect(getText(page, '“zoe@” isn’t an e-mail address.')).toBeVisible();
  await pressButton(page, 'Import 1 client');

  await expect(getButton(page, 'José Peña Peña e Hijos')).toBeVisible();
});

test('going back from the review keeps the mapping', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await startImport(page, 'Name,Shop\nTom Becker,Becker Packaging');
  await page.getByLabel('Shop', { exact: true }).selectOption('Company');
  await pressButton(page, 'Continue');
  await getButton(page, 'Import 1 client').waitFor();

  await pressButton(page, 'Back');

  await expect(page.getByLabel('Shop', { exact: true })).toHaveValue('company');
});

test('a workbook gets the advice to save it as CSV', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));

  await startImport(page, 'PK\x03\x04xl/workbook.xml');

  await expect(page.getByRole('alert')).toContainText('save it as CSV');
});

test('the export holds a formula as text', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createClient(ana, { notes: '=SUM(A1:A2)' });
  const page = await openApp(ana);
  await openCrmSection(page, 'Clients');

  await pressButton(page, 'Import or export');
  const [download] = await Promise.all([page.waitForEvent('download'), pressSheetButton(page, /^Export clients/)]);

  expect(await readFile(await download.path(), 'utf8')).toContain(`"Maya Okafor","","","","'=SUM(A1:A2)"`);
});
