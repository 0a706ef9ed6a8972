import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createNoticeStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.input,
    },
    banner: { paddingHorizontal: spacing.lg, borderRadius: 0 },
    message: { flex: 1, paddingVertical: spacing.md },
    action: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
  });
