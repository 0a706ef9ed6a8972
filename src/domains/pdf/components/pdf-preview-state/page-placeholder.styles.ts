import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPagePlaceholderStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    page: {
      flex: 1,
      justifyContent: 'center',
      margin: spacing.md,
      borderWidth: 1,
      borderRadius: 4,
      borderColor: colors.paperLine,
      backgroundColor: colors.paper,
    },
  });
