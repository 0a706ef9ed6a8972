import type { InfiniteData } from '@reduxjs/toolkit/query';

export type Cursor = string | null;

export interface CursorPage<Item> {
  results: Item[];
  nextCursor: Cursor;
}

export type PagedData<Item> = InfiniteData<CursorPage<Item>, Cursor>;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: { nextCursor: Cursor }) => lastPage.nextCursor,
};

export function createPageRequest(url: string, cursor: Cursor, params: object | void) {
  return { url, params: { ...params, cursor: cursor ?? undefined } };
}

export function flattenPages<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

export function trimToFirstPage<Page>(data: InfiniteData<Page, Cursor>): InfiniteData<Page, Cursor> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}
