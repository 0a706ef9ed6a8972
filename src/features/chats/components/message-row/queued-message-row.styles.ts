import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createQueuedMessageRowStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    error: { paddingLeft: spacing.xxxl, paddingRight: spacing.lg, paddingTop: spacing.xxs },
    actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
  });
