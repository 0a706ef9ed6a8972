import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { AmountText } from '@/domains/money/components/amount-text/amount-text';
import { useThemedStyles } from '@/styles/theme.context';

import { createOrderTotalStyles } from './order-total.styles';

export function OrderTotal({ totalText }: { totalText: string }) {
  const styles = useThemedStyles(createOrderTotalStyles);
  const { t } = useTranslation();

  return (
    <View accessible aria-live="polite" style={styles.total}>
      <AppText color="mutedText">{t('orders.total')}</AppText>
      <AmountText variant="heading">{totalText}</AmountText>
    </View>
  );
}
