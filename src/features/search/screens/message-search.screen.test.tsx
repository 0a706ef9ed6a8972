import { act, fireEvent, screen } from '@testing-library/react-native';

import { connectionChanged } from '@/infrastructure/realtime/connection.slice';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, createUser, renderScreen } from '@/testing/render-app';

import { MessageSearchScreen } from './message-search.screen';

const SEARCH_ROUTE = 'GET /search/messages';

function createPage(...texts) {
  const results = texts.map((text, index) => ({
    id: text,
    sequence: index + 1,
    sentAt: '2026-03-02T09:00:00Z',
    chat: { id: 'chat', title: '', peer: createUser() },
    sender: createUser(),
    textSegments: [{ text, isMatch: true }],
    file: null,
  }));
  return { chats: [], results, nextCursor: null };
}

async function renderSearch(handler) {
  const requests = installFakeApi({ [SEARCH_ROUTE]: handler });
  const app = await createSignedInApp();
  renderScreen(MessageSearchScreen, app);
  const getQueries = () => requests.filter(({ route }) => route === SEARCH_ROUTE).map(({ query }) => query.query);
  return { store: app.store, getQueries };
}

async function advanceTime(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function enterQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search messages'), text);
  await advanceTime();
  await advanceTime();
}

test.each(['i', ' i ', '👍', 'a'.repeat(201)])('makes no request for "%s"', async (text) => {
  const { getQueries } = await renderSearch(createPage());

  await enterQuery(text);

  expect(getQueries()).toEqual([]);
});

test('sends one request for a word that is typed quickly', async () => {
  const { getQueries } = await renderSearch(createPage());

  for (const text of ['in', 'inv']) fireEvent.changeText(screen.getByLabelText('Search messages'), text);
  await enterQuery('invoice');

  expect(getQueries()).toEqual(['invoice']);
});

test('keeps the newer results when an earlier response arrives late', async () => {
  let resolveLateResponse;
  const lateResponse = new Promise((resolve) => (resolveLateResponse = resolve));
  await renderSearch(({ query }) => (query.query === 'in' ? lateResponse : createPage('invoice')));
  await enterQuery('in');
  await enterQuery('invoice');

  resolveLateResponse(createPage('interest'));
  await advanceTime();

  expect(screen.getByTestId('search-highlight')).toHaveTextContent('invoice');
});

test('keeps the previous results while the next ones load', async () => {
  await renderSearch(({ query }) => (query.query === 'in' ? createPage('interest') : new Promise(() => {})));
  await enterQuery('in');

  await enterQuery('inv');

  expect(screen.getByText('interest')).toBeOnTheScreen();
});

test('replaces the previous results with an error when a search times out', async () => {
  await renderSearch(({ query }) =>
    query.query === 'in' ? createPage('interest') : createErrorResponse(503, 'search_timeout'),
  );
  await enterQuery('in');

  await enterQuery('inv');

  expect(screen.getByText(/That search took too long/)).toBeOnTheScreen();
  expect(screen.queryByText(/interest|Nothing found/)).toBeNull();
});

test('runs a search that timed out again on Retry', async () => {
  const handler = jest.fn(() => createPage('invoice')).mockReturnValueOnce(createErrorResponse(503, 'search_timeout'));
  await renderSearch(handler);
  await enterQuery('inv');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(screen.getByText('invoice')).toBeOnTheScreen();
});

test('keeps loaded results when the connection drops', async () => {
  const { store } = await renderSearch(createPage('invoice'));
  await enterQuery('inv');

  await act(async () => store.dispatch(connectionChanged({ hasNetwork: false })));

  expect(screen.getByText('invoice')).toBeOnTheScreen();
});
