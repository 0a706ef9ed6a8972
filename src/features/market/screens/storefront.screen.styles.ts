import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createStorefrontScreenStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
    names: { flex: 1, gap: spacing.xxs },
  });
