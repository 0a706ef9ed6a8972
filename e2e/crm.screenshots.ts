import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { type Account, ANA, MAYA } from './support/account';
import { createClient, createCsvFile, createDeal, createTask, holdDeal, openCrmSection } from './support/crm';
import { sendDocument } from './support/documents';
import { test } from './support/fixtures';
import { chooseFiles, getField, getText, pressButton, pressSheetButton } from './support/page-actions';
import { captureScreen } from './support/screenshots';

const CSV_CONTENT = `Name,Company,E-mail,Phone,Region
Maya Okafor,Northwind Hotels,maya@northwind.example,+1 202 555 0143,East
Inés Robledo,Panadería Robledo,ines@robledo.example,+34 600 000 002,South
Karl Brandt,Brandt & Söhne,karl@brandt,030 901821,North
Priya Nair,Lotus Kitchens,priya@lotus.example,,West`;

const getDateAfter = (dayCount: number) => dayjs().add(dayCount, 'day').format('YYYY-MM-DD');

async function createWorkspace(ana: Account, maya: Account) {
  const notes = 'Prefers deliveries before 8. Renewal each January.';
  const client = await createClient(ana, { company: MAYA.company, email: MAYA.email, phone: '+1 202 555 0143', notes });
  await ana.request('POST', `/clients/${client.id}/link`);
  const nina = await createClient(ana, { name: 'Nina Petrova', company: 'Harbor Café' });
  const daniel = await createClient(ana, { name: 'Daniel Reyes', company: 'Reyes Catering' });
  const jose = await createClient(ana, { name: 'José Peña', company: 'Peña, Hijos y Cía' });
  await createClient(ana, { name: 'Tom Becker', email: 'tom@becker.example' });
  await createClient(ana, { name: 'Zoë Müller', company: 'Müller Bäckerei' });

  for (const [title, { id }, amountMinor, currency, stage, dueDate] of [
    ['Wedding season catering', daniel, 315_000, 'USD', 'new', null],
    ['Decaf for the bakery', jose, 64_000, 'EUR', 'new', getDateAfter(30)],
    ['Cold brew on tap', nina, 189_000, 'USD', 'qualified', getDateAfter(9)],
    ['Barista training', jose, 240_000, 'EUR', 'proposal', getDateAfter(18)],
    ['Two espresso machines', nina, 420_000, 'USD', 'proposal', getDateAfter(-2)],
    ['Office subscription', daniel, 74_000, 'USD', 'won', null],
  ]) {
    await createDeal(ana, { title, clientId: id, amountMinor, currency, stage, dueDate });
  }
  const deal = await createDeal(ana, {
    clientId: client.id,
    stage: 'proposal',
    dueDate: getDateAfter(1),
    notes: '40 kg a month for both lobbies, at last year’s price.',
  });
  const chatId = await ana.openChatWith(maya);
  await ana.request('PUT', `/deals/${deal.id}/chats/${chatId}`);
  await ana.request('PUT', `/deals/${deal.id}/documents/${(await sendDocument(ana, { signers: [maya] })).id}`);

  await createTask(ana, 'Chase the machine quote', -26, { clientId: nina.id });
  await createTask(ana, 'Confirm February volumes', 1, { dealId: deal.id });
  await createTask(ana, 'Send tasting samples', 30, { clientId: jose.id });
  await createTask(ana, 'Renew the food safety certificate', 200);
  const completedTask = await createTask(ana, 'Send the January invoice', -50, { clientId: daniel.id });
  await ana.request('PATCH', `/tasks/${completedTask.id}`, { done: true });
}

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function captureLoadedScreen(page: Page, name: string, text: string | RegExp) {
  await getText(page, text).first().waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, `crm-${name}`);
}

test('empty workspace', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  for (const section of ['Clients', 'Deals', 'Tasks']) {
    await openCrmSection(page, section);
    await captureLoadedScreen(page, `empty-${section.toLowerCase()}`, `No ${section.toLowerCase()} yet`);
  }
  await openCrmSection(page, 'Deals');
  await pressButton(page, 'New deal');
  await getField(page, 'Amount').fill('12.345');
  await pressButton(page, 'Save');
  await captureLoadedScreen(page, 'deal-editor-errors', 'Choose who this deal is with.');
});

test.describe('filled workspace', () => {
  let ana: Account;

  test.beforeEach(async ({ createAccount }) => {
    ana = await createAccount(ANA);
    await createWorkspace(ana, await createAccount(MAYA));
  });

  test('clients', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Clients');
    await captureLoadedScreen(page, 'clients', 'Tom Becker');
    await pressButton(page, /^Maya Okafor/);
    await captureLoadedScreen(page, 'client', 'Supply agreement');
    await pressButton(page, 'Delete client');
    await captureLoadedScreen(page, 'client-delete', 'Delete Maya Okafor?');
    await closeSheet(page);
    await pressButton(page, 'Back');

    await pressButton(page, 'Import or export');
    await pressSheetButton(page, /^Import clients/);
    await chooseFiles(page, () => pressButton(page, 'Choose a file'), createCsvFile('PK\x03\x04', 'clients.xlsx'));
    await captureLoadedScreen(page, 'import-error', /That’s a workbook/);
    await chooseFiles(page, () => pressButton(page, 'Choose a file'), createCsvFile(CSV_CONTENT));
    await captureLoadedScreen(page, 'import-columns', 'Match the columns');
    await pressButton(page, 'Continue');
    await captureLoadedScreen(page, 'import-review', 'Check and import');
    await pressButton(page, 'Back');

    await pressButton(page, 'New client');
    await getField(page, 'Name').fill('Maya O.');
    await getField(page, 'E-mail').fill(MAYA.email);
    await captureLoadedScreen(page, 'client-editor', /already has/);
  });

  test('deals', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Deals');
    await page.getByRole('tab', { name: 'Proposal 3' }).click();
    await captureLoadedScreen(page, 'board', 'Barista training');
    const { y } = await holdDeal(page, 'Two espresso machines');
    await page.mouse.move(338, y - 40, { steps: 30 });
    await captureScreen(page, 'crm-board-drag');
    await page.mouse.move(170, y, { steps: 5 });
    await page.mouse.up();
    await pressButton(page, 'Move Barista training');
    await captureScreen(page, 'crm-board-menu');
    await closeSheet(page);

    await pressButton(page, /^Lobby coffee supply/);
    await captureLoadedScreen(page, 'deal', 'Supply agreement');
    await pressButton(page, 'Manage');
    await getText(page, 'Delete deal').scrollIntoViewIfNeeded();
    await captureScreen(page, 'crm-deal-attachments');
    await pressButton(page, 'Edit');
    await captureLoadedScreen(page, 'deal-editor', 'Edit deal');
    await pressButton(page, /^Client:/);
    await captureLoadedScreen(page, 'client-picker', 'Tom Becker');
    await closeSheet(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await page.context().setOffline(true);
    await page.getByRole('tab', { name: 'Lost 0' }).click();
    await captureScreen(page, 'crm-board-offline');
  });

  test('tasks', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Tasks');
    await page.getByRole('checkbox', { name: 'Send tasting samples' }).click();
    await captureLoadedScreen(page, 'tasks', 'Undo');
    await pressButton(page, 'Options for Chase the machine quote');
    await captureScreen(page, 'crm-task-menu');
    await closeSheet(page);
    await pressButton(page, /^Confirm February volumes/);
    await captureLoadedScreen(page, 'task-editor', 'Mark as done');
    await pressButton(page, /^Client or deal:/);
    await captureLoadedScreen(page, 'task-link', 'Barista training');
  });

  test('Spanish on a small phone', async ({ openApp }) => {
    const page = await openApp(ana, { viewport: { width: 320, height: 640 }, locale: 'es-ES' });
    await openCrmSection(page, 'Negocios');
    await page.getByRole('tab', { name: 'Propuesta 3' }).click();
    await captureLoadedScreen(page, 'small-board', 'Barista training');
    await pressButton(page, /^Lobby coffee supply/);
    await captureLoadedScreen(page, 'small-deal', 'Supply agreement');
    await pressButton(page, /^Maya Okafor Northwind/);
    await captureLoadedScreen(page, 'small-client', 'Llamar');
    await pressButton(page, /^Confirm February volumes/);
    await captureLoadedScreen(page, 'small-task', 'Completar');
  });
});
