import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createVerifyDocumentStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    note: { paddingHorizontal: spacing.lg },
  });
