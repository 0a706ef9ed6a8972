import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createOrderFootnoteStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    footnote: { flexDirection: 'row', gap: spacing.sm },
    footnoteText: { flex: 1 },
  });
