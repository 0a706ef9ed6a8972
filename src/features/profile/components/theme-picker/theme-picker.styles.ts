import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createThemePickerStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    options: { flexDirection: 'row', gap: spacing.md },
    option: { flex: 1, alignItems: 'center', gap: spacing.sm },
    frame: {
      alignSelf: 'stretch',
      overflow: 'hidden',
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radius.button,
    },
    selectedFrame: { borderColor: colors.primary },
  });
