import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDateTimeFieldStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.xs },
    clearButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  });
