import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createReplyPreviewStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    preview: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderLeftWidth: 3,
      borderLeftColor: colors.primary,
      borderRadius: spacing.sm,
      backgroundColor: colors.primaryTint,
    },
    onFill: { borderLeftColor: colors.onFill, backgroundColor: colors.onFillTint },
  });
