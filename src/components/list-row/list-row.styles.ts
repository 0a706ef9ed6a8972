import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createListRowStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: spacing.xxs },
  });
