import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createVerificationResultStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
    title: { marginTop: spacing.sm },
    file: { gap: spacing.xs },
  });
