import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage } from './device-adapters.types';

const STORAGE_KEY = 'deviceId';

/** Returns the ID of this installation, which is generated on first use. */
export async function getDeviceId(storage: KeyValueStorage): Promise<string> {
  const deviceId = (await storage.getItem(STORAGE_KEY)) ?? randomUUID();
  await storage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
