import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createResultRowStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg, paddingTop: spacing.md },
    content: {
      flex: 1,
      gap: spacing.xxs,
      paddingRight: spacing.lg,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
  });
