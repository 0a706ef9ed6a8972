import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSegmentedControlStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.input, backgroundColor: colors.controlBackground },
    target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
    segment: {
      flexDirection: 'row',
      gap: 6,
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.label,
    },
    selected: { backgroundColor: colors.selectedSegment },
  });
