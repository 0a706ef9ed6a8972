import type { ComponentType } from 'react';

import type { AddressBookAdapter } from './address-book/address-book.types';
import type { DateTimePickerProps } from './date-time-picker/date-time-picker.types';
import type { FileAdapter } from './files/files.types';
import type { NotificationAdapter } from './notifications/notifications.types';
import type { WebViewProps } from './web-view/web-view.types';
import type { DeviceDescriptionRequest } from '../api/generated/schema';
import type { Preferences } from '../preferences/preferences.slice';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** What the app needs from the phone. An entry point passes the implementation. */
export interface DeviceAdapters {
  description: Omit<DeviceDescriptionRequest, 'deviceId'>;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  openSocket(url: string, accessToken: string): WebSocket;
  /** Themes what the system draws: pickers, share sheets, scroll indicators and Android's navigation bar. */
  setNativeTheme(theme: Preferences['theme']): void;
  files: FileAdapter;
  addressBook: AddressBookAdapter;
  notifications: NotificationAdapter;
  WebView: ComponentType<WebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
