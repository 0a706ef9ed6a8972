import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createFieldStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radius.input,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    value: { flex: 1 },
  });
