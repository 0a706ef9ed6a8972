import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCodeFormStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    form: { gap: spacing.md },
  });
