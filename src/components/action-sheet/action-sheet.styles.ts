import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createActionSheetStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    actions: { marginHorizontal: -spacing.md },
  });
