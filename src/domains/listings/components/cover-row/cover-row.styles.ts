import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCoverRowStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    cover: { width: 56, height: 56, borderRadius: radius.input },
    text: { flex: 1, gap: spacing.xxs },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginTop: spacing.xxs,
    },
  });
