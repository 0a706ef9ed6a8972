import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSharedFileRowStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    photo: { width: 40, height: 40, borderRadius: radius.input, backgroundColor: colors.controlBackground },
  });
