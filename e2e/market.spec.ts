import type { Page } from '@playwright/test';

import { ANA, DANIEL, TOM } from './support/account';
import { expect, test } from './support/fixtures';
import { createListing, fillListingEditor } from './support/market';
import {
  chooseFiles,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/page-actions';
import { createPhotoFile } from './support/sample-files';

const ESPRESSO = { title: 'House espresso', price: '18.50', category: 'Food and drink' };

async function openNewListingEditor(page: Page) {
  await openTab(page, 'Market');
  await pressButton(page, 'Publish an offer');
}

function addPhotos(page: Page, ...files: Parameters<typeof chooseFiles>[2][]) {
  return chooseFiles(page, () => pressButton(page, 'Add photos'), ...files);
}

test('a published offer appears in the market of another member', async ({ createAccount, openApp }) => {
  const buyerPage = await openApp(await createAccount(DANIEL));
  await openTab(buyerPage, 'Market');
  await expect(getText(buyerPage, 'No offers yet')).toBeVisible();
  await openTab(buyerPage, 'Chats');
  const sellerPage = await openApp(await createAccount(ANA));

  await openNewListingEditor(sellerPage);
  await fillListingEditor(sellerPage, ESPRESSO);
  await pressButton(sellerPage, 'Publish');
  await getButton(sellerPage, 'Edit').waitFor();

  await openTab(buyerPage, 'Market');
  await expect(getButton(buyerPage, /\$18\.50 House espresso Solís Roasters/)).toBeVisible();
});

test('the photo that is made the cover is saved first', async ({ createAccount, openApp, server }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana);
  await openNewListingEditor(page);
  await fillListingEditor(page, ESPRESSO);
  await addPhotos(page, createPhotoFile('teal'), createPhotoFile('orange'));

  await pressButton(page, 'Photo 2 of 2');
  await pressSheetButton(page, 'Make cover');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Publish');
  await getButton(page, 'Edit').waitFor();

  const [listing] = (await ana.request('GET', '/listings')).results;
  const cover = await page.request.get(`${server.apiUrl}/attachments/${listing.imageKeys[0]}/content`, {
    headers: { Authorization: `Bearer ${ana.tokens.accessToken}` },
  });
  expect(cover.headers()['content-disposition']).toContain('orange.jpg');
});

test('a file that is no image is refused with the reason', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openNewListingEditor(page);

  await addPhotos(page, { name: 'prices.png', mimeType: 'image/png', buffer: Buffer.from('title,price') });

  await expect(getText(page, /^prices\.png: That file isn’t a photo/)).toBeVisible();
});

test('a failed upload can be retried', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openNewListingEditor(page);
  await page.route('**/uploads/photos/**', (route) => route.abort(), { times: 1 });
  await addPhotos(page, createPhotoFile());
  await getText(page, 'Failed').waitFor();

  await pressButton(page, 'Photo 1 of 1');
  await pressSheetButton(page, 'Retry');

  await expect(getText(page, 'Cover')).toBeVisible();
});

test('leaving the editor with unsaved changes asks first', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openNewListingEditor(page);
  await getField(page, 'Title').fill('House espresso');

  await pressButton(page, 'Back');
  await pressSheetButton(page, 'Keep editing');

  await expect(getField(page, 'Title')).toHaveValue('House espresso');
});

test('the description stays visible when the screen shrinks, as under a keyboard', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount(ANA));
  await openNewListingEditor(page);
  await getField(page, /^Description/).fill('Cocoa and hazelnut.\n'.repeat(6));

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getField(page, /^Description/)).toBeInViewport({ ratio: 1 });
});

test('a swipe down on its title closes the order sheet', async ({ createAccount, openApp }) => {
  const listing = await createListing(await createAccount(ANA));
  const page = await openApp(await createAccount(DANIEL), { path: `listings/${listing.id}` });
  await pressButton(page, 'Order');

  await getText(page, 'Your order').hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an edit shows in the storefront', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createListing(ana);
  const page = await openApp(ana, { path: `storefronts/${ana.id}` });
  await pressButton(page, /House espresso/);

  await pressButton(page, 'Edit');
  await getField(page, 'Price').fill('19,99');
  await page.getByRole('switch', { name: 'Active' }).click();
  await pressButton(page, 'Save');
  await getText(page, /^This offer is inactive/).waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, /\$19\.99 .*House espresso.* Inactive/)).toBeVisible();
});

test('a deleted offer leaves the storefront', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createListing(ana);
  const page = await openApp(ana, { path: `storefronts/${ana.id}` });
  await pressButton(page, /House espresso/);

  await pressButton(page, 'More options');
  await pressSheetButton(page, 'Delete offer');
  await getText(page, 'Delete this offer?').waitFor();
  await pressSheetButton(page, 'Delete offer');

  await expect(getText(page, 'Your storefront is empty')).toBeVisible();
});

test('search finds an offer by its seller, without accents', async ({ createAccount, openApp }) => {
  const tom = await createAccount(TOM);
  await createListing(await createAccount(ANA));
  await createListing(tom, { title: 'Kraft boxes', category: 'packaging' });
  const page = await openApp(tom);
  await openTab(page, 'Market');
  await getText(page, 'Kraft boxes').waitFor();

  await page.getByRole('searchbox', { name: 'Search offers' }).fill('solis');

  await expect(getText(page, 'Kraft boxes')).toBeHidden();
  await expect(getText(page, 'House espresso, 1 kg')).toBeVisible();
});

test('a category without offers differs from an empty market', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createListing(ana);
  const page = await openApp(ana);
  await openTab(page, 'Market');

  await page.getByRole('tab', { name: 'Equipment' }).click();

  await expect(getText(page, 'Nothing found')).toBeVisible();
});

test('messaging the seller opens a chat that shows the offer', async ({ createAccount, openApp }) => {
  const listing = await createListing(await createAccount(ANA));
  const page = await openApp(await createAccount(DANIEL), { path: `listings/${listing.id}` });

  await pressButton(page, 'Message seller');

  await expect(getButton(page, 'View offer')).toBeVisible();
  await expect(getText(page, '$18.50 / bag')).toBeVisible();
});

test('the market stays readable after a restart without the server', async ({ createAccount, openApp, server }) => {
  const ana = await createAccount(ANA);
  await createListing(ana);
  const page = await openApp(ana);
  await openTab(page, 'Market');
  await getText(page, '$18.50').waitFor();
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('offlineCache'))).toContain('House espresso');

  await page.route(`${server.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Market');

  await expect(getText(page, '$18.50')).toBeVisible();
});
