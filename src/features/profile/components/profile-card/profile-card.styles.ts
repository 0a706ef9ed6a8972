import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createProfileCardStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
    text: { flex: 1, gap: spacing.xxs },
  });
