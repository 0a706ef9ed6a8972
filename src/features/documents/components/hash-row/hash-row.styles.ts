import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createHashRowStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radius.input,
      backgroundColor: colors.inputBackground,
    },
    text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  });
