import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createOrderTotalStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    total: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
  });
