import type { DeviceAdapters, KeyValueStorage } from '@/infrastructure/device/device-adapters.types';

import { browserAddressBook } from './browser-address-book';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFiles } from './browser-files';
import { browserNotifications } from './browser-notifications';
import { BrowserWebView } from './browser-web-view';

// sessionStorage is separate for each tab, so two tabs are two phones.
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export const browserAdapters: DeviceAdapters = {
  description: { deviceName: 'Browser', platform: 'other' },
  storage: tabStorage,
  secureStorage: tabStorage,
  // The development server turns these subprotocols into the Authorization header.
  openSocket: (url, accessToken) => new WebSocket(url, ['bearer', accessToken]),
  setNativeTheme: () => undefined,
  files: browserFiles,
  addressBook: browserAddressBook,
  notifications: browserNotifications,
  WebView: BrowserWebView,
  DateTimePicker: BrowserDateTimePicker,
};
