import type { UnknownAction } from '@reduxjs/toolkit';

import { api, TAG_TYPES } from './api';
import type { AppThunk } from '../store/store.types';

// RTK Query copies its subscriptions into the state with a delay of up to 500 ms.
const SUBSCRIPTION_DELAY_MS = 1000;

type Endpoints = Record<string, { initiate(arg: unknown, options: object): UnknownAction }>;

/**
 * Fetches every tagged query that a mounted component uses.
 * Invalidating the tags would also evict the unused entries, which must stay readable offline.
 */
export function refetchActiveQueries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));

    const { subscriptions, queries } = getState().api;
    for (const { endpointName, originalArgs, queryCacheKey } of api.util.selectInvalidatedBy(getState(), TAG_TYPES)) {
      const hasSubscribers = Object.keys(subscriptions[queryCacheKey] ?? {}).length > 0;
      const isRecent = Date.now() - (queries[queryCacheKey]?.startedTimeStamp ?? 0) < SUBSCRIPTION_DELAY_MS;
      const endpoint = (api.endpoints as Endpoints)[endpointName];
      if (endpoint && (hasSubscribers || isRecent)) {
        dispatch(endpoint.initiate(originalArgs, { subscribe: false, forceRefetch: true }));
      }
    }
  };
}
