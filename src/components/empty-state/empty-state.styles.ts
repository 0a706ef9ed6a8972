import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createEmptyStateStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xxl },
    text: { maxWidth: 300, gap: spacing.sm },
    actions: { maxWidth: '100%', gap: spacing.xs },
    button: { paddingHorizontal: spacing.xxl },
  });
