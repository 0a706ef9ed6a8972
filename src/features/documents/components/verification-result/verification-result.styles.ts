import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createVerificationResultStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    file: { gap: spacing.xs },
  });
