import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createSigningProgressStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 4, borderRadius: radius.full },
    waiting: { backgroundColor: colors.border },
    signed: { backgroundColor: colors.success },
    declined: { backgroundColor: colors.danger },
  });
