import { createApp } from '@/app';
import type { AppEnvironment } from '@/infrastructure/app-services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { TestLogins } from './test-logins';

// The development server injects this on every run. On the web, Metro would cache a value from the app's config.
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform must not evaluate the other's modules. */
function createBrowserEnvironment(): AppEnvironment {
  require('./browser/preview.css');
  // End-to-end tests run a server of their own and store its address before the page loads.
  const apiUrl = sessionStorage.getItem('apiUrl') ?? `http://${location.hostname}:${apiPort}`;
  return { apiUrl, device: require('./browser/browser-adapters').browserAdapters };
}

function createPhoneEnvironment(): AppEnvironment {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const { nativeAdapters } = require('@/infrastructure/device/native-adapters');
  return { apiUrl: `http://${hostname}:${apiPort}`, device: nativeAdapters };
}
/* eslint-enable @typescript-eslint/no-require-imports */

const environment = Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();
registerRootComponent(createApp(environment, <TestLogins />));
