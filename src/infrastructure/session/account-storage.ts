import { selectCurrentUserId } from './session.slice';
import { type CacheEntry, selectOfflineEntries } from '../api/offline-cache';
import type { KeyValueStorage } from '../device/device-adapters.types';
import type { RootState, StartListening } from '../store/store.types';

const CACHE_KEY = 'offlineCache';
/** Increase it when a cached response changes shape. The account's slices are stored apart and stay. */
const CACHE_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 500;

interface StoredCache {
  version: number;
  userId: string;
  entries: CacheEntry[];
}

function getSliceKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

async function getSliceKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getSliceKeyPrefix(userId)));
}

export async function readAccountSlices(storage: KeyValueStorage, userId: string): Promise<object> {
  const slices: Record<string, unknown> = {};
  for (const key of await getSliceKeys(storage, userId)) {
    slices[key.slice(getSliceKeyPrefix(userId).length)] = JSON.parse((await storage.getItem(key)) ?? 'null');
  }
  return slices;
}

export async function deleteAccountSlices(
  storage: KeyValueStorage,
  userId: string,
  { except = [] }: { except?: (keyof RootState)[] } = {},
): Promise<void> {
  const keptKeys = except.map((sliceName) => getSliceKeyPrefix(userId) + sliceName);
  const keys = (await getSliceKeys(storage, userId)).filter((key) => !keptKeys.includes(key));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export async function readOfflineCache(storage: KeyValueStorage, userId: string): Promise<CacheEntry[]> {
  const cache: StoredCache | null = JSON.parse((await storage.getItem(CACHE_KEY)) ?? 'null');
  return cache?.version === CACHE_VERSION && cache.userId === userId ? cache.entries : [];
}

export function deleteOfflineCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}

function isSameSession(state: RootState, previousState: RootState): boolean {
  return state.session === previousState.session && selectCurrentUserId(state) !== null;
}

/** Writes each of `sliceNames` as soon as it changes, and the offline cache at intervals. */
export function registerStorageListeners(startListening: StartListening, sliceNames: (keyof RootState)[]): void {
  for (const sliceName of sliceNames) {
    startListening({
      predicate: (_action, state, previousState) =>
        isSameSession(state, previousState) && state[sliceName] !== previousState[sliceName],
      effect: async (_action, { getState, extra }) => {
        const userId = selectCurrentUserId(getState());
        if (!userId) return;
        await extra.device.storage.setItem(
          getSliceKeyPrefix(userId) + sliceName,
          JSON.stringify(getState()[sliceName]),
        );
      },
    });
  }

  startListening({
    predicate: (_action, state, previousState) =>
      isSameSession(state, previousState) && state.api.queries !== previousState.api.queries,
    effect: async (_action, { getState, extra, delay, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(CACHE_WRITE_INTERVAL_MS);
      subscribe();

      const userId = selectCurrentUserId(getState());
      if (!userId) return;
      const cache: StoredCache = { version: CACHE_VERSION, userId, entries: selectOfflineEntries(getState()) };
      await extra.device.storage.setItem(CACHE_KEY, JSON.stringify(cache));
    },
  });
}
