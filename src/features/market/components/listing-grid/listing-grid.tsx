import type { ComponentProps } from 'react';

import { PagedList } from '@/components/paged-list/paged-list';
import type { ListingSummary } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createListingGridStyles } from './listing-grid.styles';
import { ListingTile } from '../listing-tile/listing-tile';

type PagedListProps = ComponentProps<typeof PagedList<ListingSummary>>;

interface ListingGridProps extends Pick<PagedListProps, 'query' | 'emptyState' | 'ListHeaderComponent'> {
  showsSeller?: boolean;
}

export function ListingGrid({ showsSeller, ...listProps }: ListingGridProps) {
  const styles = useThemedStyles(createListingGridStyles);

  return (
    <PagedList
      {...listProps}
      skeleton="grid"
      numColumns={2}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <ListingTile listing={item} showsSeller={showsSeller} />}
    />
  );
}
