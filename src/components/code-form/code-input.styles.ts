import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCodeInputStyles = ({ colors, fonts, radius, spacing }: Theme) =>
  StyleSheet.create({
    cells: { gap: spacing.sm },
    cell: {
      flex: 1,
      height: 56,
      margin: 0,
      borderWidth: 2,
      borderBottomWidth: 2,
      borderRadius: radius.input,
      backgroundColor: colors.inputBackground,
      color: colors.text,
      fontFamily: fonts.semibold,
      fontSize: 24,
      fontWeight: 'normal',
    },
  });
