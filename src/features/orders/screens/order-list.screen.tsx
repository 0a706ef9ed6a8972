import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from '@/components/chip/chip';
import type { EmptyStateProps } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { SegmentedControl } from '@/components/segmented-control/segmented-control';
import { OrderRow } from '@/domains/orders/components/order-row/order-row';
import { ORDER_STATUSES } from '@/domains/orders/components/order-status-label/order-status-label';
import { useCountOrdersNeedingActionQuery, useListOrdersInfiniteQuery } from '@/domains/orders/orders.service';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Order } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';
import { useThemedStyles } from '@/styles/theme.context';

import { createOrderListScreenStyles } from './order-list.screen.styles';

function RowSeparator() {
  const styles = useThemedStyles(createOrderListScreenStyles);
  return <View style={styles.separator} />;
}

export function OrderListScreen({ navigation }: ScreenProps<'OrderList'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: actionCounts } = useCountOrdersNeedingActionQuery();
  const [role, setRole] = useState<Order['role']>(actionCounts?.sold ? 'seller' : 'buyer');
  const [status, setStatus] = useState<Order['status']>();
  const { query, clearText, fieldProps } = useSearchField();
  const ordersQuery = useListOrdersInfiniteQuery({ role, status, query });

  function clearFilters() {
    setStatus(undefined);
    clearText();
  }

  function getEmptyState(): EmptyStateProps {
    if (query || status) {
      return {
        icon: 'search',
        title: t('states.noResultsTitle'),
        description: t('orders.noResultsDescription'),
        action: { label: t('market.clearFilters'), onPress: clearFilters },
      };
    }
    const actions = {
      buyer: { label: t('orders.browseOffers'), onPress: () => navigation.popTo('Tabs', { screen: 'Market' }) },
      seller: {
        label: t('market.myStorefront'),
        onPress: () => navigation.navigate('Storefront', { sellerId: user.id }),
      },
    };
    return {
      icon: 'receipt',
      title: t(`orders.empty.${role}.title`),
      description: t(`orders.empty.${role}.description`),
      action: actions[role],
    };
  }

  return (
    <Screen header={<StackHeader title={t('orders.title')} />}>
      <ScreenToolbar>
        <SegmentedControl
          options={[
            { value: 'buyer', label: t('orders.tabs.buyer'), badgeCount: actionCounts?.bought },
            { value: 'seller', label: t('orders.tabs.seller'), badgeCount: actionCounts?.sold },
          ]}
          value={role}
          onChange={setRole}
        />
        <SearchField placeholder={t('orders.search')} {...fieldProps} />
      </ScreenToolbar>
      <FilterChips
        options={[
          { value: undefined, label: t('common.all') },
          ...ORDER_STATUSES.map((value) => ({ value, label: t(`orders.statuses.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        key={`${role} ${status} ${query}`}
        query={ordersQuery}
        skeleton="rows"
        emptyState={getEmptyState()}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => <OrderRow order={item} />}
      />
    </Screen>
  );
}
