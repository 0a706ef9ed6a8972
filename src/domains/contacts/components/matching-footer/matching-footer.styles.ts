import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMatchingFooterStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    progress: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.md,
    },
    noteText: { flexShrink: 1 },
  });
