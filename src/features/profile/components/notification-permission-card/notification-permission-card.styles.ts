import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createNotificationPermissionCardStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1, gap: spacing.xxs },
  });
