import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createConversationStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    messages: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.groupedBackground },
  });
