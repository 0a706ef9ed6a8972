import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createNotificationPreviewStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    notification: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      margin: spacing.lg,
      padding: spacing.md,
      borderRadius: radius.bubble,
      backgroundColor: colors.inputBackground,
    },
    text: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  });
