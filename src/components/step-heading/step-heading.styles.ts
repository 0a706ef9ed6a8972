import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createStepHeadingStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.md, paddingBottom: spacing.md },
    illustration: { paddingBottom: spacing.md },
  });
