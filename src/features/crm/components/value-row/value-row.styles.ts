import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createValueRowStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    value: { flexShrink: 1, maxWidth: '100%' },
  });
