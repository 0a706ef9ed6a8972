import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDateOptionsStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    options: { marginHorizontal: -spacing.lg },
  });
