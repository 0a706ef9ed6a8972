import { Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALES, type Theme } from '@/styles/theme';
import { useTheme } from '@/styles/theme.context';

interface AppTextProps extends TextProps {
  variant?: keyof Theme['typography'];
  weight?: keyof Theme['fonts'];
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', weight, color = 'text', align, style, ...textProps }: AppTextProps) {
  const { colors, fonts, typography } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
