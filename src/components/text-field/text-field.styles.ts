import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createTextFieldStyles = ({ colors, fonts, spacing, typography }: Theme) =>
  StyleSheet.create({
    input: {
      flex: 1,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.message.fontSize,
    },
    multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
  });
