import { ListingDetailScreen } from '@/features/market/screens/listing-detail.screen';
import { ListingEditorScreen } from '@/features/market/screens/listing-editor.screen';
import { StorefrontScreen } from '@/features/market/screens/storefront.screen';

import type { RouteTable } from '../route-params';

export type MarketRouteParams = {
  /** With `reorderQuantity`, opens the order sheet at that quantity. */
  ListingDetail: { listingId: string; reorderQuantity?: number };
  ListingEditor: { listingId: string } | undefined;
  Storefront: { sellerId: string };
};

export const marketRoutes: RouteTable<MarketRouteParams> = {
  ListingDetail: { screen: ListingDetailScreen, path: 'listings/:listingId' },
  ListingEditor: { screen: ListingEditorScreen },
  Storefront: { screen: StorefrontScreen, path: 'storefronts/:sellerId' },
};
