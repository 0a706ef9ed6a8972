import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createTabNavigatorStyles = ({ colors, fonts, spacing }: Theme) =>
  StyleSheet.create({
    label: { maxWidth: 120, marginHorizontal: -spacing.sm, fontSize: 11, lineHeight: 14 },
    badge: { color: colors.onFill, fontFamily: fonts.semibold, fontSize: 11 },
  });
