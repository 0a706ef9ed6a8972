import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp } from '@/testing/signed-in-app';

import { putFile } from './file-transfers';
import { connectionChanged } from '../realtime/connection.slice';

test('an offline upload fails although the adapter would wait for a connection', async () => {
  installFakeApi({});
  const { store, device } = await createSignedInApp();
  device.files.upload.mockReturnValue(new Promise(() => undefined));
  store.dispatch(connectionChanged({ hasNetwork: false }));

  const upload = store.dispatch(putFile({ path: '/me/avatar', file: { uri: 'file:///a.jpg', sizeBytes: 1 } }));

  await expect(upload).rejects.toMatchObject({ code: 'network_error' });
});
