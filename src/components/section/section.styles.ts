import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSectionStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
    title: { flex: 1 },
    action: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
      marginVertical: -spacing.md,
    },
    listHeader: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.groupedBackground,
    },
  });
