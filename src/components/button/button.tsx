import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { type ColorName, MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createButtonStyles } from './button.styles';

const VARIANTS = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  text: { background: 'transparent', foreground: 'primary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const styles = useThemedStyles(createButtonStyles);
  const { colors } = useTheme();
  const foreground = isDisabled ? 'mutedText' : VARIANTS[variant].foreground;
  const background = isDisabled && variant !== 'text' ? 'controlBackground' : VARIANTS[variant].background;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'title'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALES.compact : MAX_FONT_SCALES.content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
