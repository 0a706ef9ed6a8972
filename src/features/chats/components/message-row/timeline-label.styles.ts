import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createTimelineLabelStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    label: {
      alignSelf: 'center',
      maxWidth: '86%',
      overflow: 'hidden',
      marginVertical: 6,
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.input,
      backgroundColor: colors.controlBackground,
    },
    divider: { marginVertical: spacing.sm, paddingVertical: 6, backgroundColor: colors.primaryTint },
  });
