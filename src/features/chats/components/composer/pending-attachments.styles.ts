import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPendingAttachmentsStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.sm, paddingHorizontal: spacing.xs },
    attachment: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: 6,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
    photo: { width: 40, height: 40, borderRadius: radius.input },
    text: { maxWidth: 180 },
  });
