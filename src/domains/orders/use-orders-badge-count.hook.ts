import { useCountOrdersNeedingActionQuery } from './orders.service';

/** How many orders wait for the user to accept, fulfil or confirm them. */
export function useOrdersBadgeCount(): number {
  const { data: counts } = useCountOrdersNeedingActionQuery();
  return counts ? counts.bought + counts.sold : 0;
}
