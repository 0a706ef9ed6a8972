import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/app';
import { nativeAdapters } from '@/infrastructure/device/native-adapters';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set PUBLIC_URL when building the app.');
}

registerRootComponent(createApp({ apiUrl, device: nativeAdapters }));
