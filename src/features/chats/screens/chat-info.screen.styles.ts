import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createChatInfoScreenStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { alignItems: 'center', gap: spacing.xxs },
    title: { marginTop: spacing.sm },
  });
