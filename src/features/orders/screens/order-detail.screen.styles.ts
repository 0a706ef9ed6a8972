import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createOrderDetailScreenStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    status: { maxWidth: '50%', marginRight: spacing.sm },
  });
