import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createHighlightedTextStyles = ({ colors, fonts }: Theme) =>
  StyleSheet.create({
    match: { borderRadius: 3, backgroundColor: colors.searchHighlight, color: colors.text, fontFamily: fonts.semibold },
  });
