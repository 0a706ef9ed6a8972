import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDocumentHeadingStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    text: { flex: 1, gap: spacing.xs },
    link: { marginTop: spacing.xxs },
  });
