import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createStatusLabelStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    container: { flexDirection: 'row', flexShrink: 1 },
    label: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.label,
    },
    text: { flexShrink: 1 },
  });
