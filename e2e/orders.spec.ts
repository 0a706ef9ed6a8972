import { type Account, ANA, DANIEL } from './support/account';
import { openCrmSection } from './support/crm';
import { test as baseTest, expect } from './support/fixtures';
import {
  advanceOrder,
  confirmOrderAction,
  createListing,
  createOrder,
  fillListingEditor,
  startOrder,
} from './support/market';
import { getButton, getField, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';

const test = baseTest.extend<{ seller: Account; buyer: Account }>({
  seller: async ({ createAccount }, use) => use(await createAccount(ANA)),
  buyer: async ({ createAccount }, use) => use(await createAccount(DANIEL)),
});

test('acceptance 8: an order has the computed total and gives the seller a client', async ({
  seller,
  buyer,
  openApp,
}) => {
  const sellerPage = await openApp(seller);
  await openTab(sellerPage, 'Market');
  await pressButton(sellerPage, 'Publish an offer');
  await fillListingEditor(sellerPage, { title: 'Espresso machine', price: '1,500.00', category: 'Equipment' });
  await pressButton(sellerPage, 'Publish');
  await getButton(sellerPage, 'Edit').waitFor();
  await pressButton(sellerPage, 'Back');

  const buyerPage = await openApp(buyer);
  await openTab(buyerPage, 'Market');
  await pressButton(buyerPage, /Espresso machine/);
  await startOrder(buyerPage, 2);
  await pressSheetButton(buyerPage, 'Place order');

  await expect(getText(buyerPage, 'Order 1001')).toBeVisible();
  await expect(getText(buyerPage, '$3,000.00')).toBeVisible();
  await expect(getText(buyerPage, 'Pending')).toBeVisible();
  await openCrmSection(sellerPage, 'Clients');
  await expect(getButton(sellerPage, /^Daniel Reyes/)).toBeVisible();
});

test('acceptance 9: the seller cannot cancel a fulfilled order', async ({ seller, buyer, openApp }) => {
  const order = await createOrder(buyer, await createListing(seller));
  const page = await openApp(seller, { path: `orders/${order.id}` });

  await confirmOrderAction(page, 'Accept order');
  await confirmOrderAction(page, 'Mark fulfilled');

  await expect(getText(page, 'Fulfilled by you')).toBeVisible();
  await expect(getButton(page, 'Cancel order')).toBeHidden();
  await expect(advanceOrder(seller, order, 'cancel')).rejects.toThrow('invalid_transition');
  expect((await seller.request('GET', `/orders/${order.id}`)).status).toBe('fulfilled');
});

test('the largest price times 999 is exact in the sheet and in the order', async ({ seller, buyer, openApp }) => {
  const listing = await createListing(seller, { priceMinor: 10 ** 12 - 1 });
  const page = await openApp(buyer, { path: `listings/${listing.id}` });

  await startOrder(page, 999);
  await expect(getText(page, '$9,989,999,999,990.01')).toBeVisible();
  await pressSheetButton(page, 'Place order');

  await getText(page, 'Order 1001').waitFor();
  await expect(getText(page, '$9,989,999,999,990.01')).toBeVisible();
});

test('a changed price orders nothing and shows the new total', async ({ seller, buyer, openApp }) => {
  const listing = await createListing(seller);
  const page = await openApp(buyer, { path: `listings/${listing.id}` });
  await page.waitForLoadState('networkidle');
  await startOrder(page, 2);
  await seller.request('PATCH', `/listings/${listing.id}`, { priceMinor: 2100 });

  await pressSheetButton(page, 'Place order');

  await expect(getText(page, /^The seller has changed the price/)).toBeVisible();
  await expect(getText(page, '$42.00')).toBeVisible();
  expect((await buyer.request('GET', '/orders')).results).toEqual([]);
});

test('a retry after a lost response makes one order', async ({ seller, buyer, openApp }) => {
  const listing = await createListing(seller);
  const page = await openApp(buyer, { path: `listings/${listing.id}` });
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await startOrder(page, 2);
  await pressSheetButton(page, 'Place order');
  await getText(page, /^No connection/).waitFor();

  await pressSheetButton(page, 'Place order');

  await getText(page, 'Order 1001').waitFor();
  expect((await buyer.request('GET', '/orders')).results).toHaveLength(1);
});

test('a new order reaches the seller as a badge and an e-mail', async ({ seller, buyer, openApp, inbox }) => {
  const listing = await createListing(seller);
  const page = await openApp(seller);
  await openTab(page, 'Market');
  await getText(page, '1 offer').waitFor();

  await createOrder(buyer, listing);

  await expect(getButton(page, 'Orders, 1 waiting for you')).toBeVisible();
  const email = await inbox.waitForEmail(ANA.email, ({ subject }) => subject.startsWith('New order 1001'));
  expect(email.body).toContain('37.00 USD');
});

test('the order in a chat shows its current status', async ({ seller, buyer, openApp }) => {
  const order = await createOrder(buyer, await createListing(seller));
  const page = await openApp(buyer, { path: `chats/${await buyer.openChatWith(seller)}` });
  await getText(page, 'Pending').waitFor();

  await advanceOrder(seller, order, 'accept');

  await expect(getText(page, 'Accepted')).toBeVisible();
});

test('the buyer sees why the seller cancelled', async ({ seller, buyer, openApp }) => {
  const order = await createOrder(buyer, await createListing(seller));
  const buyerPage = await openApp(buyer, { path: `orders/${order.id}` });
  const sellerPage = await openApp(seller, { path: `orders/${order.id}` });

  await pressButton(sellerPage, 'Cancel order');
  await getField(sellerPage, 'Reason (optional)').fill('Sold out until March');
  await pressSheetButton(sellerPage, 'Cancel order');

  await expect(buyerPage.getByRole('listitem').last()).toContainText(/Cancelled by Ana.*Sold out until March/s);
});

test('a cancellation that loses a race shows the current status', async ({ seller, buyer, openApp }) => {
  const order = await createOrder(buyer, await createListing(seller));
  const page = await openApp(buyer, { path: `orders/${order.id}` });
  await page.route('**/cancel', (route) => advanceOrder(seller, order, 'accept').then(() => route.continue()));

  await pressButton(page, 'Cancel order');
  await pressSheetButton(page, 'Cancel order');

  await expect(getText(page, /^This has just changed/)).toBeVisible();
  await expect(getText(page, 'Accepted by Ana')).toBeVisible();
});

test('the status filter narrows the sold orders', async ({ seller, buyer, openApp }) => {
  const listing = await createListing(seller);
  await advanceOrder(seller, await createOrder(buyer, listing), 'accept');
  await createOrder(buyer, listing);
  const page = await openApp(seller, { path: 'orders' });
  await page.getByRole('tab', { name: /^Sold/ }).click();
  await getButton(page, /Order 1002/).waitFor();

  await page.getByRole('tab', { name: 'Accepted' }).click();

  await expect(getButton(page, /Order 100/)).toHaveText([/Order 1001 · Daniel Reyes/]);
});

test('the buyer can order the same quantity again', async ({ seller, buyer, openApp }) => {
  const order = await createOrder(buyer, await createListing(seller), { quantity: 40 });
  const page = await openApp(buyer, { path: `orders/${order.id}` });

  await pressButton(page, 'Order again');
  await pressSheetButton(page, 'Place order');

  await expect(getText(page, 'Order 1002')).toBeVisible();
  await expect(getText(page, '40 × $18.50 / bag')).toBeVisible();
});
