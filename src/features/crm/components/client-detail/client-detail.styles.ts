import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createClientDetailStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    names: { flex: 1 },
    account: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
      flex: 1,
      minHeight: 62,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.button,
      backgroundColor: colors.surface,
    },
  });
