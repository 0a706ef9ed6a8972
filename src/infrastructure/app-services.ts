import { createContext, use } from 'react';

import type { DeviceAdapters } from './device/device-adapters.types';
import type { RealtimeClient } from './realtime/realtime-client';
import type { TokenManager } from './session/token-manager';

/** What an entry point passes to the app. */
export interface AppEnvironment {
  apiUrl: string;
  device: DeviceAdapters;
}

/** The extra argument of thunks and listeners. Components read it with `useAppServices`. */
export interface AppServices extends AppEnvironment {
  tokens: TokenManager;
  realtime: RealtimeClient;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices needs an AppServicesContext ancestor.');
  return services;
}
