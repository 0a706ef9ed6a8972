import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createButtonStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radius.input },
    label: { flexShrink: 1 },
  });
