import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createToastProviderStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.button,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
    message: { flex: 1 },
  });
