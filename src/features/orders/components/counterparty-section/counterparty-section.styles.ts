import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCounterpartySectionStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
    person: { flex: 1 },
    note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
