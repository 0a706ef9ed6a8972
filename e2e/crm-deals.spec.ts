import type { Page } from '@playwright/test';

import { ANA, MAYA } from './support/account';
import { createDeal, getColumn, holdDeal, openCrmSection } from './support/crm';
import { sendDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, pressButton, pressSheetButton } from './support/page-actions';

const TITLE = 'Lobby coffee supply';

async function expectDealIn(page: Page, stageName: string) {
  const column = getColumn(page, stageName);
  await expect(getText(column, TITLE)).toBeVisible();
  await expect(column.getByRole('heading')).toHaveText(`${stageName} 1`);
  await expect(getText(column, '$8,880.00')).toHaveCount(2);
  await expect(getText(page, TITLE)).toHaveCount(1);
}

async function expectWonAfterRestart(page: Page) {
  await page.reload();
  await openCrmSection(page, 'Deals');
  await expectDealIn(page, 'Won');
}

function waitForDealUpdate(page: Page) {
  return page.waitForResponse(
    (response) => response.request().method() === 'PATCH' && response.url().includes('/deals/'),
  );
}

test.describe('with a new deal on the board', () => {
  let page: Page;

  test.beforeEach(async ({ createAccount, openApp }) => {
    const ana = await createAccount(ANA);
    await createDeal(ana);
    page = await openApp(ana);
    await openCrmSection(page, 'Deals');
    await expectDealIn(page, 'New');
  });

  test('acceptance 10: a deal dragged from New to Won stays there after a restart', async () => {
    const { y } = await holdDeal(page, TITLE);
    await page.mouse.move(380, y, { steps: 8 });
    // Polls on every frame, because the board scrolls on while the pointer stays at the edge.
    await page.waitForFunction(() => document.querySelector('[aria-label="Won"]')!.getBoundingClientRect().x < 100);
    await page.mouse.move(180, y);
    await Promise.all([waitForDealUpdate(page), page.mouse.up()]);

    await expectDealIn(page, 'Won');
    await expectWonAfterRestart(page);
  });

  test('acceptance 10: a deal moved to Won by its menu stays there after a restart', async () => {
    await pressButton(page, `Move ${TITLE}`);
    await Promise.all([waitForDealUpdate(page), pressSheetButton(page, 'Won')]);

    await expectDealIn(page, 'Won');
    await expectWonAfterRestart(page);
  });

  test('a swipe without a hold starts no drag', async () => {
    const { x, y } = (await getText(page, TITLE).boundingBox())!;

    // Sent together, so that a slow machine cannot turn the press into a hold.
    await Promise.all([page.mouse.move(x + 20, y), page.mouse.down(), page.mouse.move(x + 60, y)]);
    await page.mouse.move(380, y, { steps: 5 });
    await page.waitForTimeout(1500);

    await expectDealIn(page, 'New');
    await expect(page.getByRole('tab', { name: 'New 1', selected: true })).toBeVisible();
  });

  test('a card that is released in its own column neither moves nor opens', async () => {
    await holdDeal(page, TITLE);
    await expect(getText(page, TITLE)).toHaveCount(2);

    await page.mouse.up();

    await expectDealIn(page, 'New');
  });

  test('a move that fails rolls back and says so', async () => {
    await page.context().setOffline(true);

    await pressButton(page, `Move ${TITLE}`);
    await pressSheetButton(page, 'Won');

    await expect(page.getByRole('alert')).toContainText('The deal is back in New. No connection.');
    await expectDealIn(page, 'New');
  });
});

test('the first deal can add its client from the editor', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openCrmSection(page, 'Deals');

  await pressButton(page, 'Add deal');
  await getField(page, 'Title').fill(TITLE);
  await pressButton(page, /^Client:/);
  await page.getByRole('dialog').getByRole('searchbox').fill('Maya Okafor');
  await pressSheetButton(page, 'Add “Maya Okafor” as a new client');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getField(page, 'Amount').fill('8,880');
  await pressButton(page, 'Save');

  await expectDealIn(page, 'New');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`a picked due date is stored and shown as that date in ${timezoneId}`, async ({ createAccount, openApp }) => {
    const ana = await createAccount(ANA);
    const deal = await createDeal(ana);
    const page = await openApp(ana, { path: `deals/${deal.id}`, timezoneId });

    await pressButton(page, 'Edit');
    await pressButton(page, /^Due date:/);
    await page.getByLabel('Due date', { exact: true }).fill('2099-01-28');
    await pressButton(page, 'Save');

    await expect(getButton(page, 'Save')).toBeHidden();
    await expect(getText(page, '28 Jan 2099')).toBeVisible();
    expect((await ana.request('GET', `/deals/${deal.id}`)).dueDate).toBe('2099-01-28');
  });
}

test('a document is attached from the deal, and removed again', async ({ createAccount, openApp }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  await sendDocument(ana, { signers: [maya] });
  const page = await openApp(ana, { path: `deals/${(await createDeal(ana)).id}` });

  await pressButton(page, 'Attach a document');
  await pressSheetButton(page, /Supply agreement/);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await expect(getButton(page, /Supply agreement/)).toBeVisible();

  await pressButton(page, 'Manage');
  await pressButton(page, /Supply agreement.*Remove/);
  await expect(getButton(page, /Supply agreement/)).toBeHidden();
});

test('a chat is attached from its info screen', async ({ createAccount, openApp }) => {
  const [ana, maya] = [await createAccount(ANA), await createAccount(MAYA)];
  const chatId = await ana.openChatWith(maya);
  const deal = await createDeal(ana);
  const page = await openApp(ana, { path: `chats/${chatId}` });

  await pressButton(page, /Maya Okafor/);
  await pressButton(page, /Attach to a deal/);
  await pressButton(page, new RegExp(`^${TITLE}`));

  await expect(getText(page, `Attached to ${TITLE}`)).toBeVisible();
  expect((await ana.request('GET', `/deals/${deal.id}/attachments`)).chats).toMatchObject([{ id: chatId }]);
});
