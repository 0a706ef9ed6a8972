import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { Timeline } from '@/components/timeline/timeline';
import { CoverRow } from '@/domains/listings/components/cover-row/cover-row';
import { appendUnit } from '@/domains/listings/listing-text';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import { OrderFootnote } from '@/domains/orders/components/order-footnote/order-footnote';
import { OrderStatusLabel } from '@/domains/orders/components/order-status-label/order-status-label';
import { OrderTotal } from '@/domains/orders/components/order-total/order-total';
import { useGetOrderQuery } from '@/domains/orders/orders.service';
import type { Order } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';
import { useThemedStyles } from '@/styles/theme.context';

import { createOrderDetailScreenStyles } from './order-detail.screen.styles';
import { CounterpartySection } from '../components/counterparty-section/counterparty-section';
import { OrderActionFooter } from '../components/order-action-footer/order-action-footer';
import { OrderLinks } from '../components/order-links/order-links';
import { buildTimelineSteps } from '../services/order-timeline';

function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const unitPrice = appendUnit(formatMoney(order.unitPriceMinor, order.currency), order.unit);

  return (
    <ScreenScrollView>
      <Card>
        <CoverRow
          imageKey={order.coverKey}
          category={order.category}
          title={order.title}
          subtitle={`${order.quantity} × ${unitPrice}`}
        />
        <OrderTotal totalText={formatMoney(order.totalMinor, order.currency)} />
        <OrderFootnote icon="information-circle-outline" text={t('orders.paymentNotice')} />
      </Card>
      <Section title={t('orders.status')}>
        <Card>
          <Timeline steps={buildTimelineSteps(order)} />
        </Card>
      </Section>
      <CounterpartySection order={order} />
      <OrderLinks order={order} />
    </ScreenScrollView>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const styles = useThemedStyles(createOrderDetailScreenStyles);
  const { t } = useTranslation();
  const orderQuery = useGetOrderQuery(route.params.orderId);
  const order = orderQuery.currentData;

  return (
    <Screen
      background="grouped"
      header={
        <StackHeader
          title={order ? t('orders.number', { number: order.number }) : t('orders.order')}
          actions={<View style={styles.status}>{order && <OrderStatusLabel status={order.status} />}</View>}
        />
      }
      footer={order && order.availableActions.length > 0 && <OrderActionFooter order={order} />}
    >
      <QueryState query={orderQuery} skeleton="cards">
        {(loadedOrder) => <OrderDetails order={loadedOrder} />}
      </QueryState>
    </Screen>
  );
}
