import { api } from './api';
import { hasErrorCode } from './api-error';
import type { AppThunk, RootState } from '../store/store.types';

interface OfflinePolicy {
  /** How many of the endpoint's most recently fetched arguments to store. */
  maxEntryCount: number;
  /** Takes the endpoint's data and bounds its size. */
  trimData?: (data: never) => unknown;
  /** Takes a query's argument. Without it, every argument is stored. */
  shouldPersist?: (arg: never) => boolean;
}

export interface CacheEntry {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

const offlinePolicies = new Map<string, OfflinePolicy>();

/** Stores the endpoint's results on the phone, so that they are readable offline after a restart. */
export function persistEndpoint(endpoint: { name: string }, policy: OfflinePolicy): void {
  offlinePolicies.set(endpoint.name, policy);
}

/** Returns the entries by priority: the newest of every endpoint, then the second newest of every endpoint, and so on. */
export function selectOfflineEntries(state: RootState): CacheEntry[] {
  const newestFirst = Object.values(state.api.queries)
    // RTK Query keeps the earlier data of a record that the user has since lost access to.
    .filter((query) => query?.data !== undefined && !hasErrorCode(query.error, 'not_found'))
    .sort((first, second) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0));

  const entriesByEndpoint = [...offlinePolicies].map(([endpointName, { maxEntryCount, trimData, shouldPersist }]) =>
    newestFirst
      .filter((query) => query?.endpointName === endpointName && (shouldPersist?.(query.originalArgs as never) ?? true))
      .slice(0, maxEntryCount)
      .map((query) => ({
        endpointName,
        arg: query?.originalArgs,
        value: trimData ? trimData(query?.data as never) : query?.data,
      })),
  );

  return entriesByEndpoint
    .flatMap((entries) => entries.map((entry, index) => ({ entry, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ entry }) => entry);
}

export function restoreOfflineEntries(entries: CacheEntry[]): AppThunk {
  return (dispatch) => {
    const knownEntries = entries.filter((entry) => offlinePolicies.has(entry.endpointName));
    // The base API's type knows none of the injected endpoints.
    dispatch(api.util.upsertQueryEntries(knownEntries as never[]));
  };
}
