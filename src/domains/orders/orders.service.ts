import { api } from '@/infrastructure/api/api';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type {
  CancelOrderRequest,
  operations,
  Order,
  OrderActionCounts,
  PaginatedOrderList,
  PlaceOrderRequest,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

type OrderListQuery = Omit<NonNullable<operations['listOrders']['parameters']['query']>, 'cursor'>;
export type OrderAction = Order['availableActions'][number];

const LIST_TAG = { type: 'Order', id: 'LIST' } as const;

/** The tags of every query that shows the order. */
export function getOrderTags(orderId: string) {
  return [LIST_TAG, { type: 'Order', id: orderId } as const];
}

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery<PaginatedOrderList, OrderListQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/orders', pageParam, queryArg),
      providesTags: [LIST_TAG],
    }),
    countOrdersNeedingAction: build.query<OrderActionCounts, void>({
      query: () => '/orders/action-counts',
      providesTags: [LIST_TAG],
    }),
    getOrder: build.query<Order, string>({
      query: (orderId) => `/orders/${orderId}`,
      providesTags: (_order, _error, orderId) => [{ type: 'Order', id: orderId }],
    }),
    placeOrder: build.mutation<Order, PlaceOrderRequest>({
      query: (body) => ({ url: '/orders', method: 'POST', body }),
      invalidatesTags: (order, error, { listingId }) => {
        if (hasErrorCode(error, 'price_changed')) return [{ type: 'Listing', id: listingId }];
        return order ? [LIST_TAG] : [];
      },
    }),
    applyOrderAction: build.mutation<Order, CancelOrderRequest & { orderId: string; action: OrderAction }>({
      query: ({ orderId, action, ...body }) => ({ url: `/orders/${orderId}/${action}`, method: 'POST', body }),
      // A refusal means that the order has changed, so it is fetched again in that case too.
      invalidatesTags: (order, error, { orderId }) =>
        order || hasErrorCode(error, 'invalid_transition') ? getOrderTags(orderId) : [],
    }),
  }),
});

persistEndpoint(ordersApi.endpoints.listOrders, { maxEntryCount: 4, trimData: trimToFirstPage });
persistEndpoint(ordersApi.endpoints.countOrdersNeedingAction, { maxEntryCount: 1 });
persistEndpoint(ordersApi.endpoints.getOrder, { maxEntryCount: 30 });

export const {
  useListOrdersInfiniteQuery,
  useCountOrdersNeedingActionQuery,
  useGetOrderQuery,
  usePlaceOrderMutation,
  useApplyOrderActionMutation,
} = ordersApi;
