import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMessageRowFrameStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
    ownRow: { flexDirection: 'row-reverse' },
    runStart: { marginTop: spacing.xs },
    marked: { backgroundColor: colors.markedRow },
    leading: { width: 30, marginRight: 6 },
    content: { flexShrink: 1, maxWidth: '84%' },
    menuButton: { width: sizes.touchTarget, minHeight: sizes.touchTarget, marginVertical: -spacing.xxs },
  });
