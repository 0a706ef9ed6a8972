import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './base-query';

const SECONDS_PER_DAY = 86_400;

/** A query that provides a tag is fetched again after a reconnect, as well as when the tag is invalidated. */
export const TAG_TYPES = [
  'Block',
  'Chat',
  'ChatList',
  'Client',
  'Contact',
  'Currency',
  'CurrentUser',
  'DataExport',
  'Deal',
  'Device',
  'Document',
  'Identifier',
  'Listing',
  'NotificationSettings',
  'Order',
  'QuickReply',
  'Search',
  'Task',
] as const;

/** Each domain and feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: SECONDS_PER_DAY,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
