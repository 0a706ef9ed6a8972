import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createOrderRowStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
