import { selectOfflineEntries } from '@/infrastructure/api/offline-cache';
import { CHAT_ID, createMessage } from '@/testing/chat-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp } from '@/testing/signed-in-app';

import { conversationApi } from './conversation.service';

test('the phone stores only the latest window of a chat', async () => {
  const window = { results: [createMessage(1)], hasOlder: false, hasNewer: false, changeSequence: 1 };
  installFakeApi({ [`GET /chats/${CHAT_ID}/messages`]: window });
  const { store } = await createSignedInApp();

  for (const key of [{ chatId: CHAT_ID }, { chatId: CHAT_ID, around: 1 }]) {
    store.dispatch(conversationApi.endpoints.getConversation.initiate(key));
  }
  await jest.advanceTimersByTimeAsync(1000);

  const entries = selectOfflineEntries(store.getState()).filter((entry) => entry.endpointName === 'getConversation');
  expect(entries.map((entry) => entry.arg)).toEqual([{ chatId: CHAT_ID }]);
});
