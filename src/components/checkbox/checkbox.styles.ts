import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCheckboxStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
    text: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
  });
