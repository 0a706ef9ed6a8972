import { type Account, ANA, DANIEL, LUCA, MAYA, NINA, type Person, TOM } from './support/account';
import { test } from './support/fixtures';
import { advanceOrder, createListing, createOrder, fillListingEditor, startOrder } from './support/market';
import { chooseFiles, getField, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import { createPhotoFile } from './support/sample-files';
import { captureScreen } from './support/screenshots';

const SMALL_SPANISH_PHONE = { viewport: { width: 320, height: 568 }, locale: 'es-ES' };

async function createMarket(createAccount: (person: Person) => Promise<Account>) {
  const [ana, tom, luca, daniel, maya, nina] = await Promise.all(
    [ANA, TOM, LUCA, DANIEL, MAYA, NINA].map(createAccount),
  );
  const photos = ['rebeccapurple', 'teal', 'orange'].map(createPhotoFile);
  const uploads = await Promise.all(photos.map(({ name, buffer }) => luca.upload(name, buffer, 'photo')));

  await createListing(ana, { title: 'Winter blend, 250 g', priceMinor: 790, active: false });
  const training = await createListing(ana, {
    title: 'Barista training',
    priceMinor: 24000,
    unit: 'day',
    category: 'services',
  });
  await createListing(nina, { title: 'Canvas aprons', priceMinor: 2400, unit: '', category: 'clothing' });
  await createListing(tom, {
    title: 'Thermal label printer',
    priceMinor: 18900,
    currency: 'EUR',
    unit: 'item',
    category: 'technology',
  });
  const branding = await createListing(luca, {
    title: 'Brand identity package',
    description:
      'Logo, colours and type for a small business, with two rounds of changes. Delivered in three weeks as print and web files.',
    priceMinor: 150000,
    unit: 'project',
    category: 'services',
    imageKeys: uploads.map((upload) => upload.id),
  });
  const boxes = await createListing(tom, {
    title: 'Kraft shipping boxes',
    priceMinor: 4200,
    unit: 'pack',
    category: 'packaging',
  });
  const espresso = await createListing(ana);

  const receivedOrder = await createOrder(nina, training, { quantity: 1 });
  await advanceOrder(ana, receivedOrder, 'accept', 'fulfill');
  await advanceOrder(nina, receivedOrder, 'receive');
  const cancelledOrder = await createOrder(tom, espresso, { quantity: 3 });
  await tom.request('POST', `/orders/${cancelledOrder.id}/cancel`, { reason: 'I picked the wrong roast, sorry.' });
  const acceptedOrder = await createOrder(daniel, espresso, {
    quantity: 40,
    note: 'Whole beans, please. Back door after 7.',
  });
  await advanceOrder(ana, acceptedOrder, 'accept');
  await createOrder(maya, espresso, { quantity: 120 });
  const boughtOrder = await createOrder(ana, boxes, { quantity: 6 });
  await advanceOrder(tom, boughtOrder, 'accept', 'fulfill');
  return { ana, branding, acceptedOrder, cancelledOrder, boughtOrder };
}

test('browsing and ordering', async ({ createAccount, openApp }) => {
  const { ana } = await createMarket(createAccount);
  const page = await openApp(ana);
  await openTab(page, 'Market');
  await getText(page, '$18.50').waitFor();
  await captureScreen(page, 'market');

  await pressButton(page, 'My storefront');
  await getText(page, 'Inactive').waitFor();
  await captureScreen(page, 'market-own-storefront');
  await pressButton(page, /Winter blend/);
  await getText(page, /^This offer is inactive/).waitFor();
  await captureScreen(page, 'market-own-listing');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox', { name: 'Search offers' }).fill('forklift');
  await getText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'market-no-results');
  await pressButton(page, 'Clear filters');

  await pressButton(page, /Brand identity/);
  await getText(page, 'Luca Ferri · 1 offer').waitFor();
  await captureScreen(page, 'market-listing');
  await startOrder(page, 2);
  await captureScreen(page, 'market-order-sheet');
  await page.context().setOffline(true);
  await pressSheetButton(page, 'Place order');
  await getText(page, /^No connection/).waitFor();
  await captureScreen(page, 'market-order-sheet-offline');
});

test('following orders', async ({ createAccount, openApp }) => {
  const { ana, cancelledOrder, boughtOrder } = await createMarket(createAccount);
  const page = await openApp(ana);
  await openTab(page, 'Market');
  await pressButton(page, /^Orders, /);
  await getText(page, '$740.00').waitFor();
  await captureScreen(page, 'orders-sold');

  await pressButton(page, /Daniel Reyes/);
  await getText(page, 'Accepted by you').waitFor();
  await captureScreen(page, 'orders-detail');
  await pressButton(page, 'Message Daniel');
  await getText(page, 'View order').first().waitFor();
  await captureScreen(page, 'orders-in-chat');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel order');
  await captureScreen(page, 'orders-cancel');

  for (const [name, order] of Object.entries({ cancelled: cancelledOrder, bought: boughtOrder })) {
    const orderPage = await openApp(ana, { path: `orders/${order.id}` });
    await getText(orderPage, 'Total').waitFor();
    await captureScreen(orderPage, `orders-detail-${name}`);
  }
});

test('publishing the first offer', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openTab(page, 'Market');
  await getText(page, 'No offers yet').waitFor();
  await captureScreen(page, 'market-empty');
  await pressButton(page, 'Orders');
  await getText(page, 'Nothing bought yet').waitFor();
  await captureScreen(page, 'orders-empty');
  await pressButton(page, 'Browse offers');

  await pressButton(page, 'Publish an offer');
  await getField(page, 'Price').fill('18.505');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'market-editor-errors');

  await fillListingEditor(page, { title: 'House espresso, 1 kg', price: '18.50', category: 'Food and drink' });
  await page.route('**/uploads/photos/*tan.png', () => undefined);
  const photos = ['saddlebrown', 'olive', 'tan'].map(createPhotoFile);
  await chooseFiles(page, () => pressButton(page, 'Add photos'), ...photos);
  await getText(page, 'Cover').waitFor();
  await captureScreen(page, 'market-editor');
  await pressButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'market-editor-photo-menu');
});

test('a small phone in Spanish', async ({ createAccount, openApp }) => {
  const { ana, branding, acceptedOrder } = await createMarket(createAccount);
  const page = await openApp(ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Mercado');
  await getText(page, /^18,50/).waitFor();
  await captureScreen(page, 'market-small');
  await pressButton(page, /^Pedidos, /);
  await getText(page, /^740,00/).waitFor();
  await captureScreen(page, 'orders-small');

  const listingPage = await openApp(ana, { ...SMALL_SPANISH_PHONE, path: `listings/${branding.id}` });
  await getText(listingPage, 'Pedir').waitFor();
  await captureScreen(listingPage, 'market-listing-small');
  await pressButton(listingPage, 'Pedir');
  await captureScreen(listingPage, 'market-order-sheet-small');

  const orderPage = await openApp(ana, { ...SMALL_SPANISH_PHONE, path: `orders/${acceptedOrder.id}` });
  await getText(orderPage, 'Total').waitFor();
  await captureScreen(orderPage, 'orders-detail-small');
});
