import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { type ColorName, MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createCountBadgeStyles } from './count-badge.styles';

const MAX_SHOWN_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

interface CountBadgeProps {
  count: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, color = 'primaryFill', style }: CountBadgeProps) {
  const styles = useThemedStyles(createCountBadgeStyles);
  const { colors } = useTheme();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText variant="caption" weight="semibold" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}
