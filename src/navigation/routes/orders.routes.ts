import { OrderDetailScreen } from '@/features/orders/screens/order-detail.screen';
import { OrderListScreen } from '@/features/orders/screens/order-list.screen';

import type { RouteTable } from '../route-params';

export type OrderRouteParams = {
  OrderList: undefined;
  OrderDetail: { orderId: string };
};

export const orderRoutes: RouteTable<OrderRouteParams> = {
  OrderList: { screen: OrderListScreen, path: 'orders' },
  OrderDetail: { screen: OrderDetailScreen, path: 'orders/:orderId' },
};
