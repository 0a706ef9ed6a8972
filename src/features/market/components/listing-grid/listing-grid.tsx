import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { PagedList } from '@/components/paged-list/paged-list';
import type { ListingSummary } from '@/infrastructure/api/generated/schema';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createListingGridStyles } from './listing-grid.styles';
import { ListingTile } from '../listing-tile/listing-tile';

type PagedListProps = ComponentProps<typeof PagedList<ListingSummary>>;

interface ListingGridProps extends Pick<PagedListProps, 'query' | 'emptyState' | 'ListHeaderComponent'> {
  showsSeller?: boolean;
}

export function ListingGrid({ showsSeller, ...listProps }: ListingGridProps) {
  const styles = useThemedStyles(createListingGridStyles);
  const { fontScale } = useWindowDimensions();

  return (
    <PagedList
      {...listProps}
      skeleton="grid"
      numColumns={fontScale > MAX_FONT_SCALES.compact ? 1 : 2}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <ListingTile listing={item} showsSeller={showsSeller} />}
    />
  );
}
