import type { Page } from '@playwright/test';

import { ANA } from './support/account';
import { goOffline, openChat } from './support/chat-actions';
import { test } from './support/fixtures';
import { getText, pressButton, pressSheetButton } from './support/page-actions';
import { captureRequestStates } from './support/request-states';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';
import {
  chooseFilter,
  chooseOption,
  createSearchHistory,
  getMessageResults,
  getSearchField,
  startSearch,
} from './support/search';

test('results and filters', async ({ server, createAccount, openApp }) => {
  const page = await openApp((await createSearchHistory(server, createAccount)).ana);
  await startSearch(page, '');
  await captureScreen(page, 'search-intro');

  await getSearchField(page).fill('harbor');
  await page.getByTestId('chat-result').first().waitFor();
  await captureScreen(page, 'search-chats');

  await getSearchField(page).fill('inv');
  await getMessageResults(page).nth(6).waitFor();
  await captureScreen(page, 'search-results');

  await pressButton(page, 'Chat');
  await page.getByRole('radio', { name: /Maya/ }).waitFor();
  await captureScreen(page, 'search-chat-filter');
  await chooseOption(page, 'All chats');

  await pressButton(page, 'From');
  await page.getByRole('radio', { name: /Tom/ }).waitFor();
  await captureScreen(page, 'search-sender-filter');
  await chooseOption(page, /Tom/);

  await pressButton(page, 'Date');
  await captureScreen(page, 'search-date-filter');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await pressSheetButton(page, 'First day: No date');
  await captureScreen(page, 'search-custom-dates');
  await pressSheetButton(page, 'Back');
  await chooseOption(page, 'Last 7 days');
  await getMessageResults(page).nth(2).waitFor({ state: 'detached' });
  await captureScreen(page, 'search-filtered');

  await getSearchField(page).fill('pallet');
  await getText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'search-nothing-found');
});

test('recent searches and failures', async ({ server, createAccount, openApp }) => {
  const page = await openApp((await createSearchHistory(server, createAccount)).ana);
  await pressButton(page, 'Search messages');
  for (const query of ['terms_v2', '"net 30"', '@northwind', '0042']) {
    await getSearchField(page).fill(query);
    await getSearchField(page).press('Enter');
  }
  await getSearchField(page).fill('');
  await captureScreen(page, 'search-recent');

  await getSearchField(page).fill('i');
  await captureScreen(page, 'search-one-character');

  await getSearchField(page).fill('a very long query '.repeat(12));
  await captureScreen(page, 'search-too-long');

  await page.route('**/search/messages?*', (route) =>
    route.fulfill({ status: 503, json: { code: 'search_timeout', detail: '', params: {}, fieldErrors: {} } }),
  );
  await getSearchField(page).fill('invoice');
  await getText(page, /took too long/).waitFor();
  await captureScreen(page, 'search-timeout');
});

test('a small phone in Spanish', async ({ server, createAccount, openApp }) => {
  const { ana } = await createSearchHistory(server, createAccount);
  const page = await openApp(ana, SMALL_SPANISH_PHONE);
  await startSearch(page, '', 'Buscar mensajes');
  await captureScreen(page, 'search-intro-small-es');

  await getSearchField(page, 'Buscar mensajes').fill('inv');
  await chooseFilter(page, 'Fecha', 'Últimos 30 días');
  await getMessageResults(page).first().waitFor();
  await captureScreen(page, 'search-results-small-es');
});

test('in a conversation', async ({ server, createAccount, openApp }) => {
  const page = await openApp((await createSearchHistory(server, createAccount)).ana);
  await openChat(page, 'Maya Okafor');
  await startSearch(page, 'inv', 'Search in chat');
  await pressButton(page, 'Older match');
  await getText(page, '2 of 2').waitFor();
  await captureScreen(page, 'search-in-conversation');

  await getSearchField(page, 'Search in chat').fill('pallet');
  await getText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'search-in-conversation-nothing-found');

  await goOffline(page);
  await getSearchField(page, 'Search in chat').fill('pallets');
  await captureScreen(page, 'search-in-conversation-offline');
});

const REQUEST_SCREENS = {
  search: (page: Page) => getSearchField(page).fill('invoice'),
  'search-sender-filter': (page: Page) => pressButton(page, 'From'),
};

for (const [name, openScreen] of Object.entries(REQUEST_SCREENS)) {
  test(`request states of ${name}`, async ({ createAccount, openApp }) => {
    const ana = await createAccount(ANA);
    async function openPreviousScreen() {
      const page = await openApp(ana);
      await startSearch(page, '');
      return page;
    }
    await captureRequestStates(name, { urlPattern: /\/search\//, openPreviousScreen, openScreen });
  });
}
