import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createRecentSearchesStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
    hint: { padding: spacing.sm },
  });
