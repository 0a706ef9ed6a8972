import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createConversationStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    messages: { flex: 1, backgroundColor: colors.groupedBackground },
  });
