import { isSameSession, selectCurrentUserId } from './session.slice';
import { type CacheEntry, selectOfflineEntries } from '../api/offline-cache';
import type { KeyValueStorage } from '../device/device-adapters.types';
import type { StartListening } from '../store/store.types';

const CACHE_KEY = 'offlineCache';
/** Increase it when a cached response changes shape. The account's slices are stored apart and stay. */
const CACHE_VERSION = 1;
const WRITE_INTERVAL_MS = 500;
/** Android's storage cannot read a value of more than 2 MB. */
export const MAX_CACHE_SIZE_BYTES = 1_500_000;

interface StoredCache {
  version: number;
  userId: string;
  entries: CacheEntry[];
}

/** Drops the last quarter of `entries` until the JSON fits in `MAX_CACHE_SIZE_BYTES`. */
function serializeCache(userId: string, entries: CacheEntry[]): string {
  const json = JSON.stringify({ version: CACHE_VERSION, userId, entries } satisfies StoredCache);
  if (new TextEncoder().encode(json).length <= MAX_CACHE_SIZE_BYTES) return json;
  return serializeCache(userId, entries.slice(0, -Math.ceil(entries.length / 4)));
}

export async function readOfflineCache(storage: KeyValueStorage, userId: string): Promise<CacheEntry[]> {
  try {
    const cache: StoredCache | null = JSON.parse((await storage.getItem(CACHE_KEY)) ?? 'null');
    return cache?.version === CACHE_VERSION && cache.userId === userId ? cache.entries : [];
  } catch {
    // The server has every entry, so an unreadable cache must not block start-up.
    return [];
  }
}

export function deleteOfflineCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}

/** Writes the offline cache after it changes, at most once in `WRITE_INTERVAL_MS`. */
export function registerCacheStorageListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      isSameSession(state, previousState) && state.api.queries !== previousState.api.queries,
    effect: async (_action, { getState, extra, delay, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(WRITE_INTERVAL_MS);
      subscribe();

      const userId = selectCurrentUserId(getState());
      if (!userId) return;
      await extra.device.storage.setItem(CACHE_KEY, serializeCache(userId, selectOfflineEntries(getState())));
    },
  });
}
