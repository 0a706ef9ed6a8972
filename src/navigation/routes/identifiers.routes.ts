import type { RouteTable } from '../route-params';

export type IdentifierRouteParams = {
  Identifiers: undefined;
  Devices: undefined;
};

export const identifierRoutes: Partial<RouteTable<IdentifierRouteParams>> = {};
