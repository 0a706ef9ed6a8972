import { ANA } from './support/account';
import { test } from './support/fixtures';
import { createListing, fillListingEditor, startOrder } from './support/market';
import { createSampleMarket } from './support/market-sample';
import {
  chooseFiles,
  closeSheet,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/page-actions';
import { holdRequests } from './support/pending-requests';
import { captureRequestStates, failRequests } from './support/request-states';
import { createPhotoFile } from './support/sample-files';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

const SCREENS_AFTER_MARKET = [
  { name: 'market-listing', buttonName: /House espresso/, urlPattern: /\/listings\/[\da-f-]+$/ },
  { name: 'market-storefront', buttonName: 'My storefront', urlPattern: /\/storefronts\// },
];

test('request states of market', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await captureRequestStates('market', {
    urlPattern: /\/listings/,
    openPreviousScreen: () => openApp(ana),
    openScreen: (page) => openTab(page, 'Market'),
  });
});

for (const { name, buttonName, urlPattern } of SCREENS_AFTER_MARKET) {
  test(`request states of ${name}`, async ({ createAccount, openApp }) => {
    const ana = await createAccount(ANA);
    await createListing(ana);
    await captureRequestStates(name, {
      urlPattern,
      async openPreviousScreen() {
        const page = await openApp(ana);
        await openTab(page, 'Market');
        await getText(page, '$18.50').waitFor();
        return page;
      },
      openScreen: (page) => pressButton(page, buttonName),
    });
  });
}

test('browsing and ordering', async ({ createAccount, openApp }) => {
  const page = await openApp((await createSampleMarket(createAccount)).ana);
  await openTab(page, 'Market');
  await captureScreen(page, 'market');
  await page.getByRole('searchbox', { name: 'Search offers' }).fill('forklift');
  await getText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'market-no-results');
  await pressButton(page, 'Clear filters');

  await pressButton(page, /Brand identity/);
  await captureScreen(page, 'market-listing');
  await pressButton(page, /^Ferri Studio/);
  await captureScreen(page, 'market-storefront');
  await pressButton(page, 'Back');

  await startOrder(page, 1000);
  await pressSheetButton(page, 'Place order');
  await captureScreen(page, 'market-order-sheet-invalid');
  await getField(page, 'Quantity').fill('2');
  await captureScreen(page, 'market-order-sheet');
  await page.context().setOffline(true);
  await pressSheetButton(page, 'Place order');
  await captureScreen(page, 'market-order-sheet-failed');
});

test('managing a storefront', async ({ createAccount, openApp }) => {
  const page = await openApp((await createSampleMarket(createAccount)).ana);
  await openTab(page, 'Market');
  for (const [buttonName, name] of [
    ['My storefront', 'market-own-storefront'],
    [/Winter blend/, 'market-own-listing'],
    ['More options', 'market-own-listing-menu'],
    ['Delete offer', 'market-own-listing-delete'],
  ] as const) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
  }
});

test('a deleted listing', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  const path = `listings/${(await createListing(ana)).id}`;
  await ana.request('DELETE', `/${path}`);
  const page = await openApp(ana, { path });
  await getText(page, 'No longer available').waitFor();
  await captureScreen(page, 'market-listing-not-found');
});

test('publishing the first listing', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(ANA));
  await openTab(page, 'Market');
  await captureScreen(page, 'market-empty');
  for (const [buttonName, name] of [
    ['My storefront', 'market-storefront-empty'],
    ['New offer', 'market-editor-empty'],
    ['Publish', 'market-editor-invalid'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
  }

  await fillListingEditor(page, { title: 'House espresso, 1 kg', price: '18.50', category: 'Food and drink' });
  await holdRequests(page, /\/uploads\/.*tan\.png/);
  await chooseFiles(page, () => pressButton(page, 'Add photos'), ...['sienna', 'olive', 'tan'].map(createPhotoFile));
  await getText(page, 'Cover').waitFor();
  await captureScreen(page, 'market-editor');
  await pressButton(page, 'Photo 3 of 3');
  await captureScreen(page, 'market-editor-photo-menu');
  await pressSheetButton(page, 'Cancel upload');

  await failRequests(page, /\/listings$/);
  await pressButton(page, 'Publish');
  await captureScreen(page, 'market-editor-failed');
  await page.context().setOffline(true);
  await chooseFiles(page, () => pressButton(page, 'Add photos'), createPhotoFile());
  await getText(page, /^A photo didn’t upload/).waitFor();
  await captureScreen(page, 'market-editor-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'market-editor-discard');
});

test('market on a small phone in Spanish', async ({ createAccount, openApp }) => {
  const page = await openApp((await createSampleMarket(createAccount)).ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Mercado');
  await captureScreen(page, 'market-small');
  await pressButton(page, /Brand identity/);
  await captureScreen(page, 'market-listing-small');
  await pressButton(page, 'Pedir');
  await captureScreen(page, 'market-order-sheet-small');
  await closeSheet(page);
  await pressButton(page, 'Atrás');

  await pressButton(page, 'Mi tienda');
  await captureScreen(page, 'market-own-storefront-small');
  await pressButton(page, 'Nueva oferta');
  await captureScreen(page, 'market-editor-small');
});
