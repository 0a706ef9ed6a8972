import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createListingTileStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      margin: spacing.md / 2,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    cover: { aspectRatio: 1.15 },
    dimmed: { opacity: 0.45 },
    text: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.md },
    priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
    status: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  });
