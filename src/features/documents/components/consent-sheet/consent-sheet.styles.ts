import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createConsentSheetStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
    text: { flex: 1, gap: spacing.xxs },
  });
