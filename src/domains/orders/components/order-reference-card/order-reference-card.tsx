import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { CoverRow } from '@/domains/listings/components/cover-row/cover-row';
import { useGetOrderQuery } from '@/domains/orders/orders.service';
import type { MessageReference } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { OrderSummary } from '../order-summary/order-summary';

/** The content of a message that refers to an order. The bubble supplies the frame, the padding and the gap. */
export function OrderReferenceCard({ reference }: { reference: MessageReference }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: order } = useGetOrderQuery(reference.id);
  const needsAction = order?.availableActions.some((action) => action !== 'cancel');

  return (
    <>
      {order ? (
        <OrderSummary order={order} subtitle={t('orders.numberAndQuantity', order)} />
      ) : (
        <CoverRow imageKey={null} category="other" title={reference.title} subtitle={t('orders.order')} />
      )}
      <Button
        isCompact
        variant={needsAction ? 'primary' : 'secondary'}
        label={t('orders.viewOrder')}
        onPress={() => navigation.navigate('OrderDetail', { orderId: reference.id })}
      />
    </>
  );
}
