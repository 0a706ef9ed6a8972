import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createComposerStyles = ({ colors, fonts, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    composer: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
    subject: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
    fill: { flex: 1 },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    input: {
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: 140,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      borderRadius: 22,
      backgroundColor: colors.inputBackground,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.message.fontSize,
    },
  });
