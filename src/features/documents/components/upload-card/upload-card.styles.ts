import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createUploadCardStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  });
