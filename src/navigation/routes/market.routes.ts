import type { RouteTable } from '../route-params';

export type MarketRouteParams = {
  ListingDetail: { listingId: string };
};

export const marketRoutes: Partial<RouteTable<MarketRouteParams>> = {};
