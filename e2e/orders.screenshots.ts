import type { Page } from '@playwright/test';

import { ANA, TOM } from './support/account';
import { test } from './support/fixtures';
import { createListing, createOrder } from './support/market';
import { createSampleMarket } from './support/market-sample';
import { getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import { captureRequestStates, failRequests } from './support/request-states';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

async function openOrderList(page: Page) {
  await openTab(page, 'Market');
  await pressButton(page, /^Orders/);
}

test('request states of orders', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await captureRequestStates('orders', {
    urlPattern: /\/orders\?/,
    openPreviousScreen: () => openApp(ana),
    openScreen: openOrderList,
  });
});

test('request states of orders-detail', async ({ createAccount, openApp }) => {
  const [ana, tom] = [await createAccount(ANA), await createAccount(TOM)];
  const order = await createOrder(ana, await createListing(tom));
  // The chat list would cache the order if it were the last message.
  await ana.sendMessages(await ana.openChatWith(tom), 'Thank you');
  await captureRequestStates('orders-detail', {
    urlPattern: new RegExp(`/orders/${order.id}`),
    async openPreviousScreen() {
      const page = await openApp(ana);
      await openOrderList(page);
      await getText(page, '$37.00').waitFor();
      return page;
    },
    openScreen: (page) => pressButton(page, /^House espresso/),
  });
});

test('no orders', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openOrderList(page);
  for (const [tabName, name] of [
    ['Bought', 'orders-bought-empty'],
    ['Sold', 'orders-sold-empty'],
    ['Pending', 'orders-no-results'],
  ]) {
    await openTab(page, tabName);
    await captureScreen(page, name);
  }
});

test('an order in each status', async ({ createAccount, openApp }) => {
  const { ana, ordersByStatus } = await createSampleMarket(createAccount);
  for (const [status, order] of Object.entries(ordersByStatus)) {
    const page = await openApp(ana, { path: `orders/${order.id}` });
    await getText(page, 'Total').waitFor();
    await captureScreen(page, `orders-detail-${status}`);
  }
});

test('following an order', async ({ createAccount, openApp }) => {
  const page = await openApp((await createSampleMarket(createAccount)).ana);
  await openOrderList(page);
  await captureScreen(page, 'orders');
  await pressButton(page, /Daniel Reyes/);
  await pressButton(page, 'Message Daniel');
  await getText(page, 'View order').first().waitFor();
  await captureScreen(page, 'orders-in-chat');
  await pressButton(page, 'Back');

  await pressButton(page, 'Cancel order');
  await captureScreen(page, 'orders-cancel');
  await failRequests(page, /\/cancel$/);
  await pressSheetButton(page, 'Cancel order');
  await captureScreen(page, 'orders-cancel-failed');
});

test('orders on a small phone in Spanish', async ({ createAccount, openApp }) => {
  const page = await openApp((await createSampleMarket(createAccount)).ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Mercado');
  await pressButton(page, /^Pedidos, /);
  await captureScreen(page, 'orders-small');
  await pressButton(page, /Daniel Reyes/);
  await captureScreen(page, 'orders-detail-small');
});
