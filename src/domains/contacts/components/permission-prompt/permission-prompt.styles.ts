import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPermissionPromptStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
  });
