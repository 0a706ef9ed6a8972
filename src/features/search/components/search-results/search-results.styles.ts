import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSearchResultsStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    chats: { paddingBottom: spacing.sm },
  });
