import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { api } from '@/infrastructure/api/api';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { ConversationSearchBar } from './conversation-search-bar';

function createPage(sequences, { totalCount = sequences.length, nextCursor = null } = {}) {
  return { sequences, totalCount, nextCursor };
}

async function flushRequests() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function enterQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search in chat'), text);
  await flushRequests();
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await flushRequests();
}

async function searchConversation(handler) {
  installFakeApi({ 'GET /search/chats/chat/matches': handler });
  const selectedSequences = [];
  const onSelectMatch = jest.fn((sequence) => sequence && selectedSequences.push(sequence));
  const onClose = jest.fn();
  const app = await createSignedInApp();
  const TestScreen = () => <ConversationSearchBar chatId="chat" onSelectMatch={onSelectMatch} onClose={onClose} />;
  renderScreen(TestScreen, app);
  await enterQuery('inv');
  return { store: app.store, selectedSequences, onSelectMatch, onClose };
}

test('selects the newest match of each new query', async () => {
  const { selectedSequences } = await searchConversation(({ query }) =>
    createPage(query.query === 'inv' ? [9, 4] : [7]),
  );

  await enterQuery('invite');

  expect(selectedSequences).toEqual([9, 7]);
});

test('steps past the end of a page', async () => {
  const { selectedSequences } = await searchConversation(({ query }) =>
    query.cursor ? createPage([2], { totalCount: 3 }) : createPage([9, 4], { totalCount: 3, nextCursor: 'next' }),
  );

  await pressButton('Older match');
  await pressButton('Older match');

  expect(selectedSequences).toEqual([9, 4, 2]);
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('keeps the selected match when a refetch adds a newer one', async () => {
  const handler = jest.fn(() => createPage([12, 9, 4])).mockReturnValueOnce(createPage([9, 4]));
  const { store, selectedSequences } = await searchConversation(handler);

  await act(async () => store.dispatch(api.util.invalidateTags(['Search'])));
  await flushRequests();

  expect(selectedSequences).toEqual([9]);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('shows “Nothing found” when nothing matches', async () => {
  await searchConversation(createPage([]));

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('clears the selection when a new query has no match', async () => {
  const { onSelectMatch } = await searchConversation(({ query }) => createPage(query.query === 'inv' ? [9] : []));

  await enterQuery('pallet');

  expect(onSelectMatch).toHaveBeenLastCalledWith(undefined);
});

test('offers Retry after a timeout', async () => {
  const handler = jest.fn(() => createPage([9])).mockReturnValueOnce(createErrorResponse(503, 'search_timeout'));
  const { selectedSequences } = await searchConversation(handler);

  await pressButton('Retry');

  expect(selectedSequences).toEqual([9]);
});

test("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await searchConversation(createPage([9]));

  // Android calls the listeners from the newest to the oldest, until one returns true.
  const isHandled = addEventListener.mock.calls.toReversed().some(([, listener]) => listener());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
