import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDetailSectionStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    skeleton: { height: 54, borderRadius: radius.card, backgroundColor: colors.skeleton },
  });
