import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPdfThumbnailStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: {
      aspectRatio: 0.77,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: 6,
      borderColor: colors.paperLine,
      backgroundColor: colors.paper,
    },
    lines: { flex: 1, justifyContent: 'space-between', margin: '16%' },
    line: { height: 2, borderRadius: 1, backgroundColor: colors.paperLine },
  });
