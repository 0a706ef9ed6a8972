import type { ComponentProps } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createAmountTextStyles } from './amount-text.styles';

/** A formatted amount. It wraps when it is too wide, because a clipped amount reads as another value. */
export function AmountText(textProps: Omit<ComponentProps<typeof AppText>, 'style'>) {
  const styles = useThemedStyles(createAmountTextStyles);
  const isLarge = textProps.variant === 'heading' || textProps.variant === 'display';

  return (
    <AppText
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALES.compact : MAX_FONT_SCALES.content}
      style={styles.amount}
      {...textProps}
    />
  );
}
