import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createConversationHeaderStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    summary: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
  });
