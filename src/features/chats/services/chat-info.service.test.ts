import { chatsApi } from '@/domains/chats/chats.service';
import { flattenPages } from '@/infrastructure/api/pagination';
import { CHAT_ID, createChat } from '@/testing/chat-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp } from '@/testing/signed-in-app';

import { chatInfoApi } from './chat-info.service';

test('muting updates the chat list’s copy before the server responds', async () => {
  installFakeApi({
    'GET /chats': { results: [createChat()], nextCursor: null },
    [`PUT /chats/${CHAT_ID}/mute`]: () => new Promise(() => {}),
  });
  const { store } = await createSignedInApp();
  await store.dispatch(chatsApi.endpoints.listChats.initiate({}));

  store.dispatch(chatInfoApi.endpoints.setChatMuted.initiate({ chatId: CHAT_ID, isMuted: true }));
  await jest.advanceTimersByTimeAsync(100);

  const { data } = chatsApi.endpoints.listChats.select({})(store.getState());
  expect(flattenPages(data)).toMatchObject([{ isMuted: true }]);
});
