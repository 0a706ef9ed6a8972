import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPageIntroStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    intro: { alignItems: 'center', gap: spacing.lg, padding: spacing.sm },
    text: { alignSelf: 'stretch', gap: spacing.xs },
  });
