import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMessageTextStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    link: { textDecorationLine: 'underline' },
    tintedLink: { color: colors.primary },
    spacer: { fontSize: 11 },
  });
