import type { Page } from '@playwright/test';

import { type Account, ANA, MAYA } from './support/account';
import { createCsvFile, holdDeal, openCrmSection } from './support/crm';
import { createSampleCrm } from './support/crm-sample';
import { test } from './support/fixtures';
import {
  chooseFiles,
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

const CSV_CONTENT = `Name,Company,E-mail,Phone,Region
Maya Okafor,Northwind Hotels,maya@northwind.example,+1 202 555 0143,East
Inés Robledo,Panadería Robledo,ines@robledo.example,+34 600 000 002,South
Karl Brandt,Brandt & Söhne,karl@brandt,030 901821,North
Priya Nair,Lotus Kitchens,priya@lotus.example,,West`;

const SECTIONS = [
  { entity: 'client', tabName: 'Clients', rowName: /^Daniel Reyes/, invalidValues: { 'E-mail': 'maya@', Phone: '1' } },
  { entity: 'deal', tabName: 'Deals', rowName: /^Decaf for the bakery/, invalidValues: { Amount: '12.345' } },
  { entity: 'task', tabName: 'Tasks', rowName: /^Confirm February volumes/, invalidValues: {} },
];

async function captureAfterPress(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
}

for (const { entity, tabName, invalidValues } of SECTIONS) {
  test(`the first ${entity}`, async ({ createAccount, openApp }) => {
    const page = await openApp(await createAccount(ANA));
    await openCrmSection(page, tabName);
    await captureScreen(page, `crm-${entity}s-empty`);
    await captureAfterPress(page, `Add ${entity}`, `crm-${entity}-editor-empty`);
    for (const [label, value] of Object.entries(invalidValues)) await getField(page, label).fill(value);
    await captureAfterPress(page, 'Save', `crm-${entity}-editor-invalid`);
  });
}

test.describe('with clients, deals and tasks', () => {
  let ana: Account;

  test.beforeEach(async ({ createAccount }) => {
    ana = await createAccount(ANA);
    await createSampleCrm(ana, await createAccount(MAYA));
  });

  for (const { entity, tabName, rowName } of SECTIONS) {
    const urlPattern = new RegExp(`/${entity}s\\b`);

    test(`request states of ${entity}s`, async ({ openApp }) => {
      await captureRequestStates(`crm-${entity}s`, {
        urlPattern,
        openPreviousScreen: () => openApp(ana),
        openScreen: (page) => openCrmSection(page, tabName),
      });
      await captureRequestStates(`crm-${entity}`, {
        urlPattern,
        async openPreviousScreen() {
          const page = await openApp(ana);
          await openCrmSection(page, tabName);
          await getButton(page, rowName).waitFor();
          return page;
        },
        openScreen: (page) => pressButton(page, rowName),
      });
    });

    test(`editing a ${entity}`, async ({ openApp }) => {
      const page = await openApp(ana);
      await openCrmSection(page, tabName);
      await pressButton(page, rowName);
      if (entity !== 'task') await pressButton(page, 'Edit');
      await captureScreen(page, `crm-${entity}-editor`);
      await failRequests(page, urlPattern);
      await captureAfterPress(page, 'Save', `crm-${entity}-editor-failed`);
    });
  }

  test('clients', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Clients');
    await captureScreen(page, 'crm-clients');
    await captureAfterPress(page, /^Maya Okafor/, 'crm-client');
    await captureAfterPress(page, 'Delete client', 'crm-client-delete');
    await closeSheet(page);
    await pressButton(page, 'Back');

    await captureAfterPress(page, /^Tom Becker/, 'crm-client-unlinked');
    await captureAfterPress(page, 'Chat', 'crm-client-invite');
    await closeSheet(page);
    await pressButton(page, 'Back');

    await page.getByRole('searchbox').fill('Forklift');
    await getText(page, 'Nothing found').waitFor();
    await captureScreen(page, 'crm-clients-no-results');
    await pressButton(page, 'New client');
    await getField(page, 'E-mail').fill(MAYA.email);
    await getText(page, /already has/).waitFor();
    await captureScreen(page, 'crm-client-editor-duplicate');
  });

  test('import', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Clients');
    await captureAfterPress(page, 'Import or export', 'crm-clients-menu');
    await pressSheetButton(page, /^Import clients/);
    await getButton(page, 'Choose a file').waitFor();
    await captureScreen(page, 'crm-import');

    for (const [name, file, expectedText] of [
      ['crm-import-error', createCsvFile('PK\x03\x04', 'clients.xlsx'), /^That’s a workbook/],
      ['crm-import-columns', createCsvFile(CSV_CONTENT), 'Match the columns'],
    ] as const) {
      await chooseFiles(page, () => pressButton(page, 'Choose a file'), file);
      await getText(page, expectedText).waitFor();
      await captureScreen(page, name);
    }
    await captureAfterPress(page, 'Continue', 'crm-import-review');
    await page.context().setOffline(true);
    await captureAfterPress(page, 'Import 2 clients', 'crm-import-offline');
  });

  test('deals', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Deals');
    await openTab(page, 'Lost');
    await captureScreen(page, 'crm-deals-empty-column');
    await openTab(page, 'Proposal');
    await captureScreen(page, 'crm-deals');
    const { y } = await holdDeal(page, 'Two espresso machines');
    await page.mouse.move(338, y - 40, { steps: 30 });
    await captureScreen(page, 'crm-deals-drag');
    await page.mouse.move(170, y, { steps: 5 });
    await page.mouse.up();
    await captureAfterPress(page, 'Move Barista training', 'crm-deals-menu');
    await closeSheet(page);

    await captureAfterPress(page, /^Lobby coffee supply/, 'crm-deal');
    await captureAfterPress(page, 'Attach a chat', 'crm-deal-chat-picker');
    await closeSheet(page);
    await getText(page, 'Delete deal').scrollIntoViewIfNeeded();
    await captureAfterPress(page, 'Manage', 'crm-deal-attachments');
    await pressButton(page, 'Edit');
    await captureAfterPress(page, /^Client:/, 'crm-deal-client-picker');
  });

  test('attaching a chat to a deal', async ({ openApp }) => {
    const page = await openApp(ana);
    await pressButton(page, /Maya Okafor/);
    await getField(page, 'Message').waitFor();
    await getButton(page, /^Maya Okafor/)
      .first()
      .click();
    await captureAfterPress(page, /Attach to a deal/, 'crm-attach-to-deal');
  });

  test('tasks', async ({ openApp }) => {
    const page = await openApp(ana);
    await openCrmSection(page, 'Tasks');
    await page.getByRole('checkbox', { name: 'Send tasting samples' }).click();
    await captureScreen(page, 'crm-tasks');
    await captureAfterPress(page, 'Options for Chase the machine quote', 'crm-task-menu');
    await closeSheet(page);
    await pressButton(page, /^Confirm February volumes/);
    await captureAfterPress(page, /^Client or deal:/, 'crm-task-link');
  });

  test('CRM on a small phone in Spanish', async ({ openApp }) => {
    const page = await openApp(ana, SMALL_SPANISH_PHONE);
    await openTab(page, 'CRM');
    await captureScreen(page, 'crm-clients-small');
    await openTab(page, 'Tareas');
    await captureScreen(page, 'crm-tasks-small');
    await openTab(page, 'Negocios');
    await openTab(page, 'Propuesta');
    await captureScreen(page, 'crm-deals-small');
    await captureAfterPress(page, /^Lobby coffee supply/, 'crm-deal-small');
    await captureAfterPress(page, /^Maya Okafor Northwind/, 'crm-client-small');
    await captureAfterPress(page, /^Confirm February volumes/, 'crm-task-editor-small');
  });
});
