import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPagePickerSheetStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    grid: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
    page: {
      minHeight: 108,
      alignItems: 'center',
      justifyContent: 'center',
      margin: spacing.xs,
      borderWidth: 2,
      borderRadius: radius.input,
      borderColor: colors.inputBackground,
      backgroundColor: colors.inputBackground,
    },
    currentPage: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
