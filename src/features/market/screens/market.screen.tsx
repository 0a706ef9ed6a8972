import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { FilterChips } from '@/components/chip/chip';
import type { EmptyStateProps } from '@/components/empty-state/empty-state';
import { TabHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { getCategoryOptions, type ListingCategory } from '@/domains/listings/listing-categories';
import { useCountListingsQuery, useListListingsInfiniteQuery } from '@/domains/listings/listings.service';
import { useOrdersBadgeCount } from '@/domains/orders/use-orders-badge-count.hook';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createMarketScreenStyles } from './market.screen.styles';
import { ListingGrid } from '../components/listing-grid/listing-grid';
import { formatListingCount } from '../services/storefront-text';

export function MarketScreen() {
  const styles = useThemedStyles(createMarketScreenStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const ordersBadgeCount = useOrdersBadgeCount();
  const [category, setCategory] = useState<ListingCategory>();
  const { query, clearText, fieldProps } = useSearchField();
  const listingsQuery = useListListingsInfiniteQuery({ query, category });
  const { data: listingCount, refetch: refetchCount } = useCountListingsQuery();

  // No event announces other sellers' listings. A list that is scrolled past its first page must not move.
  const refetchListings = listingsQuery.refetch;
  const isOnFirstPage = (listingsQuery.currentData?.pages.length ?? 1) === 1;
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void refetchCount();
        if (isOnFirstPage) void refetchListings();
      }),
    [navigation, isOnFirstPage, refetchCount, refetchListings],
  );

  function clearFilters() {
    setCategory(undefined);
    clearText();
  }

  const emptyMarket: EmptyStateProps = {
    icon: 'storefront',
    title: t('market.emptyTitle'),
    description: t('market.emptyDescription'),
    action: { label: t('market.publishOffer'), onPress: () => navigation.navigate('ListingEditor') },
  };
  const noResults: EmptyStateProps = {
    icon: 'search',
    title: t('states.noResultsTitle'),
    description: t(query ? 'states.noResultsDescription' : 'market.emptyCategoryDescription'),
    action: { label: t('market.clearFilters'), onPress: clearFilters },
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('market.title')}
          subtitle={
            listingCount?.count ? formatListingCount(listingCount.count, listingCount.hasMore) : t('market.subtitle')
          }
          actions={
            <>
              <IconButton
                icon="receipt-outline"
                variant="tinted"
                label={
                  ordersBadgeCount > 0
                    ? t('orders.titleWithBadge', { badgeCount: ordersBadgeCount })
                    : t('orders.title')
                }
                badgeCount={ordersBadgeCount}
                onPress={() => navigation.navigate('OrderList')}
              />
              <Button
                isCompact
                variant="secondary"
                label={t('market.myStorefront')}
                onPress={() => navigation.navigate('Storefront', { sellerId: user.id })}
                style={styles.storefrontButton}
              />
            </>
          }
        />
      }
    >
      <ScreenToolbar>
        <SearchField placeholder={t('market.search')} {...fieldProps} />
      </ScreenToolbar>
      <FilterChips
        options={[{ value: undefined, label: t('common.all') }, ...getCategoryOptions()]}
        value={category}
        onChange={setCategory}
      />
      <ListingGrid
        key={`${category} ${query}`}
        query={listingsQuery}
        emptyState={query || category ? noResults : emptyMarket}
        showsSeller
      />
    </Screen>
  );
}
