import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/empty-state/empty-state';
import { type QueryResult, QueryState } from '@/components/query-state/query-state';
import type { SkeletonLayout } from '@/components/skeleton/skeleton';
import { flattenPages, type PagedData } from '@/infrastructure/api/pagination';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createPagedListStyles } from './paged-list.styles';

interface PagedQueryResult<Item> extends QueryResult<PagedData<Item>> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQueryResult<Item>;
  /** The query's items in another order. */
  data?: Item[];
  skeleton: SkeletonLayout;
  /** Omitted for a list that always has a row. */
  emptyState?: EmptyStateProps;
}

/** A virtualized list over an infinite query, with pull to refresh and every state of `QueryState`. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  const styles = useThemedStyles(createPagedListStyles);
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderPages(data: PagedData<Item>) {
    const items = flattenPages(data);
    const emptyContent = emptyState && <EmptyState {...emptyState} />;
    if (items.length === 0 && !listProps.ListHeaderComponent) return emptyContent;

    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A row that is inserted at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
          ) : null
        }
        {...listProps}
      />
    );
  }

  return (
    <QueryState query={query} skeleton={skeleton}>
      {renderPages}
    </QueryState>
  );
}
