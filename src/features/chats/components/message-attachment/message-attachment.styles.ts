import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMessageAttachmentStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    button: { marginVertical: spacing.xs },
    photo: {
      aspectRatio: 4 / 3,
      marginHorizontal: -spacing.sm,
      marginTop: -spacing.xs,
      borderRadius: radius.button,
      backgroundColor: colors.controlBackground,
    },
  });
