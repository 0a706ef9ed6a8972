import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { RowGroup } from '@/components/card/card';
import { IconButton } from '@/components/icon-button/icon-button';
import { ListRow } from '@/components/list-row/list-row';
import { Section } from '@/components/section/section';
import { useToast } from '@/components/toast/toast-provider';
import { useOpenDirectChatMutation } from '@/domains/chats/chats.service';
import { getCounterparty } from '@/domains/orders/order-parties';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { getShortUserName, getUserName } from '@/domains/users/user-names';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { Order } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createCounterpartySectionStyles } from './counterparty-section.styles';

export function CounterpartySection({ order }: { order: Order }) {
  const styles = useThemedStyles(createCounterpartySectionStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [openDirectChat] = useOpenDirectChatMutation();
  const counterparty = getCounterparty(order);

  const chatOpening = useAsyncAction(
    async () => {
      const chat = await openDirectChat({ userId: counterparty.id }).unwrap();
      navigation.navigate('Conversation', { chatId: chat.id });
    },
    (error) => toast.showError(hasErrorCode(error, 'not_found') ? t('errors.user_unavailable') : error),
  );

  const profileLink =
    order.role === 'seller'
      ? {
          subtitle: t('orders.openClient'),
          onPress: () => navigation.navigate('ClientDetail', { userId: order.buyer.id }),
        }
      : {
          subtitle: t('market.openStorefront'),
          onPress: () => navigation.navigate('Storefront', { sellerId: order.seller.id }),
        };

  return (
    <Section title={t(order.role === 'seller' ? 'orders.buyer' : 'orders.seller')}>
      <RowGroup>
        <View style={styles.row}>
          <View style={styles.person}>
            <ListRow
              title={getUserName(counterparty)}
              leading={<UserAvatar user={counterparty} size={40} />}
              trailing={null}
              {...(!counterparty.isDeleted && profileLink)}
            />
          </View>
          {!counterparty.isDeleted && (
            <IconButton
              icon="chatbubble-outline"
              variant="tinted"
              label={t('orders.message', { name: getShortUserName(counterparty) })}
              onPress={chatOpening.run}
            />
          )}
        </View>
        {order.note !== '' && (
          <AppText selectable variant="secondary" style={styles.note}>
            <AppText variant="secondary" color="mutedText">
              {t(order.role === 'seller' ? 'orders.buyerNote' : 'orders.ownNote')}{' '}
            </AppText>
            {order.note}
          </AppText>
        )}
      </RowGroup>
    </Section>
  );
}
