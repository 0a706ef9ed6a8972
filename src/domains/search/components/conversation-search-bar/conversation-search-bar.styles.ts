import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createConversationSearchBarStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.background },
    fieldRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.xs,
      paddingRight: spacing.lg,
      paddingTop: 6,
    },
    field: { flex: 1 },
    matchRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingVertical: spacing.xxs,
    },
    status: { flex: 1, fontVariant: ['tabular-nums'] },
    unavailable: { opacity: 0.45 },
  });
