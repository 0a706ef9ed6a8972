import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createTimelineStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: spacing.md },
    rail: { alignItems: 'center' },
    line: { flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.border },
    doneLine: { backgroundColor: colors.success },
    text: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
    spacedText: { paddingBottom: spacing.lg },
  });
