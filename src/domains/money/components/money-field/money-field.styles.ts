import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMoneyFieldStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    row: { flexDirection: 'row', gap: spacing.md },
    amount: { flex: 1 },
    currency: { width: 128 },
  });
