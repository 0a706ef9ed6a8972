import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createReferenceCardStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      width: 284,
      maxWidth: '100%',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radius.bubble,
      backgroundColor: colors.surface,
    },
  });
