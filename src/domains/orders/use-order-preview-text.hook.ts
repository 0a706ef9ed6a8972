import { useTranslation } from 'react-i18next';

import type { MessageReference } from '@/infrastructure/api/generated/schema';

import { useGetOrderQuery } from './orders.service';

/** "Order 1042 · Accepted", or the order's title until it has loaded. */
export function useOrderPreviewText(reference: MessageReference): string {
  const { t } = useTranslation();
  const { currentData: order } = useGetOrderQuery(reference.id);
  if (!order) return reference.title;
  return `${t('orders.number', { number: order.number })} · ${t(`orders.statuses.${order.status}`)}`;
}
