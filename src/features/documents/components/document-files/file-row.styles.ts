import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createFileRowStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    file: { flex: 1 },
    progress: { width: sizes.touchTarget },
  });
