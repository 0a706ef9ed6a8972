import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { IconButton } from '@/components/icon-button/icon-button';
import { StatusLabel } from '@/components/status-label/status-label';
import { Touchable } from '@/components/touchable/touchable';
import { AmountText } from '@/domains/money/components/amount-text/amount-text';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createDealCardStyles } from './deal-card.styles';
import { describeDueDate } from '../../due-dates';
import { ClientAvatar } from '../client-avatar/client-avatar';

export const HOLD_DURATION_MS = 300;

interface DealCardProps {
  deal: Deal;
  onOpenMenu?: () => void;
  isLifted?: boolean;
}

export function DealCard({ deal, onOpenMenu, isLifted }: DealCardProps) {
  const styles = useThemedStyles(createDealCardStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const dueDate = describeDueDate(deal, dayjs());

  return (
    <View style={[styles.card, isLifted && styles.lifted]}>
      <Touchable
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        // A hold starts a drag. With a handler for it, releasing the card does not also open it.
        onLongPress={() => undefined}
        delayLongPress={HOLD_DURATION_MS}
        style={styles.content}
      >
        <AppText variant="title" numberOfLines={2} style={styles.title}>
          {deal.title}
        </AppText>
        <View style={styles.client}>
          <ClientAvatar client={deal.client} size={22} />
          <AppText variant="secondary" color="mutedText" numberOfLines={1} style={styles.clientName}>
            {deal.client.company || deal.client.name}
          </AppText>
        </View>
        <View style={styles.footer}>
          <AmountText variant="subheading" weight="bold">
            {formatMoney(deal.amountMinor, deal.currency)}
          </AmountText>
          {dueDate && <StatusLabel {...dueDate} />}
        </View>
      </Touchable>
      {onOpenMenu && (
        <View style={styles.menuButton}>
          <IconButton
            icon="ellipsis-horizontal"
            variant="muted"
            label={t('crm.deals.moveNamed', { title: deal.title })}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
}
