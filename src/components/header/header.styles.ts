import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createHeaderStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tabHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: 14,
      paddingTop: spacing.md,
      paddingBottom: 6,
    },
    stackHeader: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.xs,
      paddingRight: spacing.sm,
    },
    titles: { flex: 1 },
  });
