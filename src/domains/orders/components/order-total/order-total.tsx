import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { useThemedStyles } from '@/styles/theme.context';

import { createOrderTotalStyles } from './order-total.styles';

export function OrderTotal({ totalText }: { totalText: string }) {
  const styles = useThemedStyles(createOrderTotalStyles);
  const { t } = useTranslation();

  return (
    <View accessible aria-live="polite" style={styles.total}>
      <AppText color="mutedText">{t('orders.total')}</AppText>
      <AppText variant="heading" style={styles.amount}>
        {totalText}
      </AppText>
    </View>
  );
}

/** A line of small print under the total. */
export function OrderFootnote({ icon, text }: { icon: IconName; text: string }) {
  const styles = useThemedStyles(createOrderTotalStyles);

  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} color="mutedText" />
      <AppText variant="secondary" color="mutedText" style={styles.footnoteText}>
        {text}
      </AppText>
    </View>
  );
}
