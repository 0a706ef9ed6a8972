import type { RouteTable } from '../route-params';

export type OrderRouteParams = {
  OrderDetail: { orderId: string };
};

export const orderRoutes: Partial<RouteTable<OrderRouteParams>> = {};
