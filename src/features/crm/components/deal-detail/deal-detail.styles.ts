import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDealDetailStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.xs },
    stageRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    progress: { flexDirection: 'row', gap: spacing.xs },
    step: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  });
