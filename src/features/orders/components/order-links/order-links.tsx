import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import type { Order } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

/** What can follow from an order: a deal for the seller, and another order for the buyer. */
export function OrderLinks({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { listingId, title, currency } = order;
  const canStartDeal = order.role === 'seller' && !order.buyer.isDeleted;
  if (!canStartDeal && !listingId) return null;

  return (
    <RowGroup>
      {canStartDeal && (
        <ListRow
          title={t('orders.startDeal')}
          leading={<IconTile icon="briefcase-outline" />}
          onPress={() =>
            navigation.navigate('DealEditor', {
              userId: order.buyer.id,
              title,
              amountMinor: order.totalMinor,
              currency,
            })
          }
        />
      )}
      {listingId !== null && order.role === 'buyer' && (
        <ListRow
          title={t('orders.orderAgain')}
          leading={<IconTile icon="repeat-outline" />}
          onPress={() => navigation.navigate('ListingDetail', { listingId, reorderQuantity: order.quantity })}
        />
      )}
      {listingId !== null && (
        <ListRow
          title={t('market.viewOffer')}
          leading={<IconTile icon="pricetag-outline" />}
          onPress={() => navigation.navigate('ListingDetail', { listingId })}
        />
      )}
    </RowGroup>
  );
}
