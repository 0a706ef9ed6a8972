import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createQuickReplySheetStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    text: { flex: 1, padding: spacing.lg },
  });
