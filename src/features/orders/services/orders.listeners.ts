import { getOrderTags } from '@/domains/orders/orders.service';
import { api } from '@/infrastructure/api/api';
import { matchServerEvent } from '@/infrastructure/realtime/realtime.actions';
import type { StartListening } from '@/infrastructure/store/store.types';

const isOrderUpdate = matchServerEvent('order.updated');

export function registerOrderListeners(startListening: StartListening): void {
  startListening({
    matcher: isOrderUpdate,
    effect: ({ payload: event }, { dispatch }) =>
      void dispatch(api.util.invalidateTags(getOrderTags(event.payload.orderId))),
  });
}
