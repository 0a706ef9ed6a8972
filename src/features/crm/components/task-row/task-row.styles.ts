import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createTaskRowStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingLeft: 6, paddingRight: spacing.xs },
    checkbox: { width: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
    completedTitle: { textDecorationLine: 'line-through' },
  });
