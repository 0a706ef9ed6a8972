import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSkeletonStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, gap: spacing.md, overflow: 'hidden', padding: spacing.lg },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
    circle: { width: 52, height: 52, borderRadius: radius.full, backgroundColor: colors.skeleton },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: 12, borderRadius: radius.full, backgroundColor: colors.skeleton },
    shortLine: { width: '45%' },
    card: { height: 112, borderRadius: radius.card, backgroundColor: colors.skeleton },
    tile: {
      flexBasis: '45%',
      flexGrow: 1,
      height: 220,
      borderRadius: radius.card,
      backgroundColor: colors.skeleton,
    },
    bubble: { width: '64%', height: 44, borderRadius: radius.bubble, backgroundColor: colors.skeleton },
    ownBubble: { alignSelf: 'flex-end', width: '52%' },
  });
