import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createIdentifierCardStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: spacing.xxs },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
