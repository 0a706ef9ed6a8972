import { serverEventReceived } from '@/infrastructure/realtime/realtime.actions';
import { selectCurrentUserId } from '@/infrastructure/session/session.slice';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp } from '@/testing/signed-in-app';

test('a deletion on another device erases what this phone stores for the account', async () => {
  installFakeApi({});
  const { store, device } = await createSignedInApp();
  await device.storage.setItem('account/ana/drafts', '{"chat":"Unsent draft"}');

  store.dispatch(serverEventReceived({ type: 'account.deleted', payload: { userId: 'ana' } }));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectCurrentUserId(store.getState())).toBeNull();
  expect(await device.storage.getItem('account/ana/drafts')).toBeNull();
});
