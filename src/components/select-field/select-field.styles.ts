import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSelectFieldStyles = ({ colors, fonts, sizes, typography }: Theme) =>
  StyleSheet.create({
    dropdown: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      borderWidth: 0,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.message.fontSize,
    },
    wheelItem: { color: colors.text, fontFamily: fonts.regular },
  });
