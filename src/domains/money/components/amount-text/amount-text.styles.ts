import { StyleSheet } from 'react-native';

export const createAmountTextStyles = () =>
  StyleSheet.create({
    amount: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  });
