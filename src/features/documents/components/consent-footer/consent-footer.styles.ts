import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

const CHECKBOX_SIZE = 24;

export const createConsentFooterStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    explanation: {
      minHeight: sizes.touchTarget,
      marginTop: -spacing.sm,
      marginLeft: CHECKBOX_SIZE + spacing.md,
    },
  });
