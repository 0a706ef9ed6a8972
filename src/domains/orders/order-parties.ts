import type { Order, User } from '@/infrastructure/api/generated/schema';

export function getCounterparty(order: Order): User {
  return order.role === 'seller' ? order.buyer : order.seller;
}
