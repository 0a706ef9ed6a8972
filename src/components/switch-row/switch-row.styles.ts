import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSwitchRowStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
    label: { flex: 1 },
  });
