import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSigningConfirmationScreenStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xxxl, paddingBottom: spacing.sm },
    badge: {
      width: 112,
      height: 112,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      borderRadius: radius.full,
      backgroundColor: colors.successTint,
    },
  });
