import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDocumentListCardStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    target: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
    card: { padding: 14 },
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    text: { flex: 1 },
    statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
    avatars: { flexDirection: 'row', alignItems: 'center' },
    avatarRing: {
      marginLeft: -spacing.xs,
      padding: spacing.xxs,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  });
