import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createChatRowStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
    body: {
      flex: 1,
      gap: spacing.xxs,
      paddingRight: spacing.lg,
      paddingVertical: 14,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
  });
