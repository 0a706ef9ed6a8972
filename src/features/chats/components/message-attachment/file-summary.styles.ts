import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createFileSummaryStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
    text: { flex: 1, gap: spacing.xxs },
  });
