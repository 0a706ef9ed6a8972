import { View } from 'react-native';

import { CountBadge } from '@/components/count-badge/count-badge';
import { Icon, type IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import type { ColorName } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createIconButtonStyles } from './icon-button.styles';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'primary' },
  muted: { background: 'transparent', foreground: 'mutedText' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  filled: { background: 'primaryFill', foreground: 'onFill' },
  disabled: { background: 'controlBackground', foreground: 'mutedText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', badgeCount = 0, isDisabled }: IconButtonProps) {
  const styles = useThemedStyles(createIconButtonStyles);
  const { colors } = useTheme();
  const hasCircle = variant === 'tinted' || variant === 'filled';
  const disabledVariant = hasCircle ? 'disabled' : 'muted';
  const { background, foreground } = VARIANTS[isDisabled ? disabledVariant : variant];

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={foreground} />
      </View>
      <CountBadge count={badgeCount} color="badge" style={styles.badge} />
    </Touchable>
  );
}
