import { useTranslation } from 'react-i18next';

import { StatusLabel, type StatusLabelProps } from '@/components/status-label/status-label';
import type { Order } from '@/infrastructure/api/generated/schema';

const STATUS_APPEARANCES: Record<Order['status'], Omit<StatusLabelProps, 'label'>> = {
  pending: { icon: 'time', tone: 'warning' },
  accepted: { icon: 'checkmark-circle', tone: 'primary' },
  fulfilled: { icon: 'cube', tone: 'primary' },
  received: { icon: 'checkmark-done-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};

export const ORDER_STATUSES = Object.keys(STATUS_APPEARANCES) as Order['status'][];

export function OrderStatusLabel({ status }: { status: Order['status'] }) {
  const { t } = useTranslation();
  return <StatusLabel label={t(`orders.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
