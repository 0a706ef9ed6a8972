import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createChipStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
      minWidth: sizes.touchTarget,
      minHeight: 34,
      maxWidth: 240,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.controlBackground,
    },
    selected: { backgroundColor: colors.primaryFill },
    label: { flexShrink: 1 },
  });
