import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMessageSearchStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fieldRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      paddingTop: spacing.sm,
      paddingBottom: 6,
    },
    field: { flex: 1 },
  });
