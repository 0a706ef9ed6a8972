import { api } from '@/infrastructure/api/api';
import { createChat, createMessage } from '@/testing/chat-factories';
import { createPage, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, CURRENT_USER, restartApp } from '@/testing/signed-in-app';

import { MAX_CACHE_SIZE_BYTES } from './cache-storage';
import { selectCurrentUserId } from './session.slice';

const LONGEST_MESSAGE_TEXT = '語'.repeat(4000);

function createArray(length, createElement) {
  return Array.from({ length }, (_value, index) => createElement(index));
}

function createConversationEntries({ chatCount = 1, messageCount = 1, text = 'Hello' }) {
  const results = createArray(messageCount, (index) => createMessage(index + 1, { text }));
  return createArray(chatCount, (index) => ({
    endpointName: 'getConversation',
    arg: { chatId: `chat-${index}` },
    value: { results, hasOlder: false, hasNewer: false, changeSequence: messageCount },
  }));
}

async function restartWithEntries(entries) {
  const { store, device } = await createSignedInApp();
  // The entries are newer than the current user's.
  await jest.advanceTimersByTimeAsync(1000);
  store.dispatch(api.util.upsertQueryEntries(entries));

  const queries = Object.values((await restartApp(device)).getState().api.queries);
  const getRestoredData = (name) => queries.filter(({ endpointName }) => endpointName === name).map(({ data }) => data);
  return { device, getRestoredData };
}

beforeEach(() => installFakeApi({}));

test('restores only the first page of a list', async () => {
  const pageParams = [null, 'second', 'third'];
  const pages = pageParams.map((cursor) => createPage([createChat({ id: `chat-${cursor}` })]));

  const { getRestoredData } = await restartWithEntries([
    { endpointName: 'listChats', arg: {}, value: { pages, pageParams } },
  ]);

  expect(getRestoredData('listChats')).toEqual([{ pages: [pages[0]], pageParams: [null] }]);
});

test('restores 20 of 200 conversations', async () => {
  const { getRestoredData } = await restartWithEntries(createConversationEntries({ chatCount: 200 }));

  expect(getRestoredData('getConversation')).toHaveLength(20);
});

test('restores 50 of a conversation’s 1,000 messages', async () => {
  const { getRestoredData } = await restartWithEntries(createConversationEntries({ messageCount: 1000 }));

  expect(getRestoredData('getConversation')[0].results).toHaveLength(50);
});

describe('with 12 MB of messages in the cache', () => {
  const entries = createConversationEntries({ chatCount: 20, messageCount: 50, text: LONGEST_MESSAGE_TEXT });

  test('stores at most MAX_CACHE_SIZE_BYTES', async () => {
    const { device } = await restartWithEntries(entries);

    expect(Buffer.byteLength(await device.storage.getItem('offlineCache'))).toBeLessThanOrEqual(MAX_CACHE_SIZE_BYTES);
  });

  test('still restores the current user, which an offline start needs', async () => {
    const { getRestoredData } = await restartWithEntries(entries);

    expect(getRestoredData('getCurrentUser')).toEqual([CURRENT_USER]);
  });
});

test('starts the session when the stored cache is unreadable', async () => {
  const { device } = await createSignedInApp();
  await jest.advanceTimersByTimeAsync(1000);
  await device.storage.setItem('offlineCache', '{');

  const store = await restartApp(device);

  expect(selectCurrentUserId(store.getState())).toBe('ana');
});
