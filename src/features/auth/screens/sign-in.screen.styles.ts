import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSignInScreenStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    form: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xxxl },
  });
