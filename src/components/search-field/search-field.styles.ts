import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSearchFieldStyles = ({ colors, fonts, radius, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radius.input,
      backgroundColor: colors.controlBackground,
    },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      padding: 0,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.message.fontSize,
    },
  });
