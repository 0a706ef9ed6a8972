import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createQuantityStepperStyles = ({ colors, fonts, sizes, typography }: Theme) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      color: colors.text,
      fontFamily: fonts.semibold,
      fontSize: typography.subheading.fontSize,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
    },
  });
