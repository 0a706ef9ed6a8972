import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Device from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';

import { nativeAddressBook } from './address-book/native-address-book';
import { NativeDateTimePicker } from './date-time-picker/native-date-time-picker';
import type { DeviceAdapters } from './device-adapters.types';
import { nativeFiles } from './files/native-files';
import { nativeNotifications } from './notifications/native-notifications';
import { NativeWebView } from './web-view/native-web-view';

/** React Native's WebSocket takes headers as a third argument, which the DOM types omit. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

// A session belongs to one phone, so its tokens stay out of backups.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeAdapters: DeviceAdapters = {
  description: {
    deviceName: Device.modelName ?? Platform.OS,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  },
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  openSocket: (url, accessToken) =>
    new (WebSocket as unknown as NativeWebSocketConstructor)(url, null, {
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  files: nativeFiles,
  addressBook: nativeAddressBook,
  notifications: nativeNotifications,
  WebView: NativeWebView,
  DateTimePicker: NativeDateTimePicker,
};
