import { api } from './api';
import { hasErrorCode } from './api-error';
import type { AppThunk, RootState } from '../store/store.types';

interface OfflinePolicy {
  /** How many of the endpoint's most recently fetched arguments to store. */
  maxEntryCount: number;
  /** Takes the endpoint's data and bounds its size. */
  trimData?: (data: never) => unknown;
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

export function selectOfflineEntries(state: RootState): CacheEntry[] {
  const newestFirst = Object.values(state.api.queries)
    // RTK Query keeps the earlier data of a record that the user has since lost access to.
    .filter((query) => query?.data !== undefined && !hasErrorCode(query.error, 'not_found'))
    .sort((first, second) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0));

  return [...offlinePolicies].flatMap(([endpointName, { maxEntryCount, trimData }]) =>
    newestFirst
      .filter((query) => query?.endpointName === endpointName)
      .slice(0, maxEntryCount)
      .map((query) => ({
        endpointName,
        arg: query?.originalArgs,
        value: trimData ? trimData(query?.data as never) : query?.data,
      })),
  );
}

export function restoreOfflineEntries(entries: CacheEntry[]): AppThunk {
  return (dispatch) => {
    const knownEntries = entries.filter((entry) => offlinePolicies.has(entry.endpointName));
    // The base API's type knows none of the injected endpoints.
    dispatch(api.util.upsertQueryEntries(knownEntries as never[]));
  };
}
