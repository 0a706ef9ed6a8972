import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMessageBubbleStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    bubble: {
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.bubble,
    },
    own: { borderBottomRightRadius: 6, backgroundColor: colors.primaryFill },
    incoming: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
    deleted: { backgroundColor: colors.surface },
    withAttachment: { width: 272, maxWidth: '100%' },
    footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 3 },
    inlineFooter: { position: 'absolute', right: 0, bottom: 0 },
    time: { fontSize: 11 },
  });
