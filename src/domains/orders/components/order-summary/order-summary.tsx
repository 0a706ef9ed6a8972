import { CoverRow } from '@/domains/listings/components/cover-row/cover-row';
import { AmountText } from '@/domains/money/components/amount-text/amount-text';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import type { Order } from '@/infrastructure/api/generated/schema';

import { OrderStatusLabel } from '../order-status-label/order-status-label';

/** An order's cover, title, status and total. */
export function OrderSummary({ order, subtitle }: { order: Order; subtitle: string }) {
  const formatMoney = useFormatMoney();

  return (
    <CoverRow imageKey={order.coverKey} category={order.category} title={order.title} subtitle={subtitle}>
      <OrderStatusLabel status={order.status} />
      <AmountText weight="semibold">{formatMoney(order.totalMinor, order.currency)}</AmountText>
    </CoverRow>
  );
}
