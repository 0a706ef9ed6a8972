import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createListingGridStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // Each tile's own margin completes the screen margin.
    content: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.sm },
  });
