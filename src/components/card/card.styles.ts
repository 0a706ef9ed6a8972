import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCardStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    padded: { gap: spacing.md, padding: spacing.lg },
    divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  });
