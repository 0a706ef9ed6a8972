import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createImportReviewStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tileSlot: { flex: 1 },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.xxs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
    },
  });
