import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createFactRowStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: spacing.xxs },
  });
