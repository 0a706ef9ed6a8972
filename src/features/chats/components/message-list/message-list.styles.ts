import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMessageListStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingVertical: spacing.sm },
    jumpButton: {
      position: 'absolute',
      right: spacing.md,
      bottom: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  });
