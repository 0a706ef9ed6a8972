import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createContactRowStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    divider: { height: 1, marginLeft: spacing.lg + sizes.touchTarget + spacing.md, backgroundColor: colors.border },
  });
