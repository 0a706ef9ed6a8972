import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDealCardStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card, backgroundColor: colors.surface },
    lifted: { borderColor: colors.primary },
    content: { gap: spacing.sm, padding: 14 },
    title: { marginRight: spacing.xxl },
    client: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    clientName: { flex: 1 },
    footer: {
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    menuButton: { position: 'absolute', top: 3, right: spacing.xxs },
  });
