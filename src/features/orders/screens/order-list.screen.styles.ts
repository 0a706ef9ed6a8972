import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createOrderListScreenStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    separator: { height: 1, marginLeft: 84, backgroundColor: colors.border },
  });
