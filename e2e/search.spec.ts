import dayjs from 'dayjs';

import { TOM } from './support/account';
import { goOffline, openChat, scrollUntilVisible } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { getButton, getText, pressButton, pressSheetButton } from './support/page-actions';
import { chooseFilter, createSearchHistory, getMessageResults, getSearchField, startSearch } from './support/search';

const LONGER_THAN_DEBOUNCE_MS = 1000;

function createNumberedMessages(count: number) {
  return Array.from({ length: count }, (_value, index) => `invoice ${index + 1}.`);
}

test('acceptance 4: search needs two characters and covers only the user’s chats', async ({
  ana,
  maya,
  chatId,
  createAccount,
  openApp,
}) => {
  await maya.sendMessages(chatId, 'hello', 'invoice 42');
  const page = await openApp(ana);
  const searchedQueries = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname.startsWith('/search/')) searchedQueries.push(url.searchParams.get('query'));
  });

  await startSearch(page, 'i');
  await page.waitForTimeout(LONGER_THAN_DEBOUNCE_MS);
  expect(searchedQueries).toEqual([]);

  await getSearchField(page).fill('inv');
  await expect(getMessageResults(page)).toHaveText([/Maya Okafor.*Maya: invoice 42/]);
  await expect(page.getByTestId('search-highlight')).toHaveText(['inv']);
  expect(searchedQueries).toEqual(['inv']);

  const outsiderPage = await openApp(await createAccount(TOM));
  await startSearch(outsiderPage, 'inv');
  await expect(getText(outsiderPage, 'Nothing found')).toBeVisible();
});

test('a chat whose name matches comes before the messages, and opens', async ({ server, createAccount, openApp }) => {
  const page = await openApp((await createSearchHistory(server, createAccount)).ana);

  await startSearch(page, 'harbor');

  await expect(page.getByTestId(/-result$/)).toHaveText([/Harbor Café team/, /Harbor Café/, /at the harbor/]);
  await page.getByTestId('chat-result').first().click();
  await expect(getText(page, /Please put the PO number/)).toBeVisible();
});

test('filters narrow the results and combine', async ({ server, createAccount, openApp }) => {
  const page = await openApp((await createSearchHistory(server, createAccount)).ana);
  const results = getMessageResults(page);
  await startSearch(page, 'inv');
  await expect(results).toHaveCount(7);

  await chooseFilter(page, 'From', /Tom Becker/);
  await expect(results).toHaveText([/PO number/, /invoice-42\.pdf/]);
  await pressButton(page, 'Files');
  await expect(results).toHaveText([/invoice-42\.pdf/]);
  await chooseFilter(page, 'Date', 'Today');
  await expect(getText(page, 'Nothing found')).toBeVisible();

  await pressButton(page, 'Clear filters');
  await chooseFilter(page, 'Chat', /Maya Okafor/);
  await expect(results).toHaveText([/northwind\.example/, /INV-2027-0042/]);
  await pressButton(page, 'Links');
  await expect(results).toHaveText([/northwind\.example/]);
});

test('a custom date range keeps the messages of its days', async ({ server, createAccount, openApp }) => {
  const page = await openApp((await createSearchHistory(server, createAccount)).ana);
  await startSearch(page, 'inv');

  await pressButton(page, 'Date');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  for (const [label, daysAgo] of Object.entries({ 'First day': 45, 'Last day': 20 })) {
    await pressSheetButton(page, `${label}: No date`);
    await page.getByLabel(label, { exact: true }).fill(dayjs().subtract(daysAgo, 'day').format('YYYY-MM-DD'));
  }
  await pressSheetButton(page, 'Apply dates');

  await expect(getMessageResults(page)).toHaveText([/invite Luca/]);
});

test('a result opens a message that is 100,000 back, and the conversation pages both ways from it', async ({
  ana,
  maya,
  chatId,
  server,
  openApp,
}) => {
  const createFiller = (text: string) => Array.from({ length: 40 }, () => text);
  await maya.sendMessages(
    chatId,
    ...['The first message', ...createFiller('Before'), 'invoice 42', ...createFiller('After'), 'A later page', 'Okay'],
  );
  await server.runManagementCommand('repeat_last_message', chatId, '100000');
  await maya.sendMessages(chatId, 'The latest message');
  const page = await openApp(ana);

  await startSearch(page, 'inv');
  await getMessageResults(page).click();

  await expect(page.getByTestId('marked-message')).toContainText('invoice 42');
  await expect(page.getByTestId('marked-message')).toBeInViewport();
  await scrollUntilVisible(getText(page, /^The first message/), -400);
  await scrollUntilVisible(getText(page, /^A later page/), 400);
  await pressButton(page, /^Jump to latest/);
  await expect(getText(page, /^The latest message/)).toBeInViewport();
});

test('going back returns to the same scroll position, on a later page', async ({ ana, maya, chatId, openApp }) => {
  await maya.sendMessages(chatId, ...createNumberedMessages(70));
  const page = await openApp(ana);
  const result = getMessageResults(page).filter({ hasText: 'invoice 15.' });
  await startSearch(page, 'inv');
  await getMessageResults(page).first().waitFor();
  await scrollUntilVisible(result, 400);
  await result.scrollIntoViewIfNeeded();
  const position = await result.boundingBox();

  await result.click();
  await expect(page.getByTestId('marked-message')).toContainText('invoice 15.');
  await pressButton(page, 'Back');

  await expect.poll(() => result.boundingBox()).toEqual(position);
});

test('a message that is deleted leaves the open results', async ({ ana, maya, chatId, openApp }) => {
  const messages = await maya.sendMessages(chatId, 'invoice 41', 'invoice 42');
  const page = await openApp(ana);
  await startSearch(page, 'inv');
  await expect(getMessageResults(page)).toHaveCount(2);

  await maya.request('DELETE', `/messages/${messages[1].id}`);

  await expect(getMessageResults(page)).toHaveText([/invoice 41/]);
});

test('search in a conversation steps through its matches', async ({ ana, maya, chatId, openApp }) => {
  const filler = Array.from({ length: 60 }, () => 'Okay');
  await maya.sendMessages(chatId, 'invoice 1', ...filler, 'invoice 2', 'invoice 3', ...filler);
  const page = await openApp(ana);
  await openChat(page, 'Maya Okafor');

  async function expectMatch(position: string, text: string) {
    await expect(getText(page, position)).toBeVisible();
    await expect(page.getByTestId('marked-message')).toContainText(text);
    await expect(page.getByTestId('marked-message')).toBeInViewport();
  }

  await startSearch(page, 'inv', 'Search in chat');
  await expectMatch('1 of 3', 'invoice 3');
  await pressButton(page, 'Older match');
  await expectMatch('2 of 3', 'invoice 2');
  await pressButton(page, 'Older match');
  await expectMatch('3 of 3', 'invoice 1');
  await expect(getButton(page, 'Older match')).toBeDisabled();
  await pressButton(page, 'Newer match');
  await expectMatch('2 of 3', 'invoice 2');
  await pressButton(page, 'Close search');
  await expect(getButton(page, 'Search in chat')).toBeVisible();
});

test('offline, search keeps the query and runs it on reconnect', async ({ ana, maya, chatId, openApp }) => {
  await maya.sendMessages(chatId, 'invoice 42');
  const page = await openApp(ana);
  await pressButton(page, 'Search messages');

  await goOffline(page);
  await getSearchField(page).fill('inv');
  await expect(getText(page, 'Search needs a connection')).toBeVisible();
  await page.waitForTimeout(LONGER_THAN_DEBOUNCE_MS);
  await page.context().setOffline(false);

  await expect(getMessageResults(page)).toHaveText([/invoice 42/]);
  await expect(getSearchField(page)).toHaveValue('inv');
});

test('recent searches survive a restart and can be cleared', async ({ ana, maya, chatId, openApp }) => {
  await maya.sendMessages(chatId, 'invoice 42');
  const page = await openApp(ana);
  await startSearch(page, 'invoice');
  await getSearchField(page).press('Enter');
  await pressButton(page, 'Cancel');

  await page.reload();
  await pressButton(page, 'Search messages');
  await pressButton(page, 'invoice');
  await expect(getMessageResults(page)).toHaveCount(1);

  await pressButton(page, 'Clear');
  await pressButton(page, 'Clear all');
  await expect(getText(page, 'Search all your chats')).toBeVisible();
});
