import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createPagePlaceholderStyles } from './page-placeholder.styles';

export function PagePlaceholder() {
  const styles = useThemedStyles(createPagePlaceholderStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={styles.page}>
      <ActivityIndicator aria-label={t('states.loading')} color={colors.ink} />
    </View>
  );
}
