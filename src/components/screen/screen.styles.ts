import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createScreenStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
    toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    actions: { flexDirection: 'row', gap: spacing.md },
    stackedActions: { gap: spacing.sm },
    secondaryAction: { maxWidth: '50%' },
  });
