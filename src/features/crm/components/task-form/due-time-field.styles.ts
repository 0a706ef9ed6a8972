import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDueTimeFieldStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
