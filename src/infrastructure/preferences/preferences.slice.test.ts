import { createAppStore } from '@/store';
import { API_URL } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';

import { restorePreferences } from './preferences.slice';

test('applies the stored theme to the system’s controls at start-up', async () => {
  const device = createFakeDevice();
  await device.storage.setItem('preferences', JSON.stringify({ theme: 'dark' }));

  await createAppStore({ apiUrl: API_URL, device }).store.dispatch(restorePreferences());

  expect(device.setNativeTheme).toHaveBeenCalledWith('dark');
});
