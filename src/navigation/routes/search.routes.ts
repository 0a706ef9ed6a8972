import type { RouteTable } from '../route-params';

export type SearchRouteParams = {
  MessageSearch: undefined;
};

export const searchRoutes: Partial<RouteTable<SearchRouteParams>> = {};
