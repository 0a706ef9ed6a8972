import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPagedListStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    spinner: { padding: spacing.lg },
  });
