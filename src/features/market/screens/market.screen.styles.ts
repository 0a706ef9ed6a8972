import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createMarketScreenStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    storefrontButton: { maxWidth: '45%', marginLeft: spacing.xs, borderRadius: radius.full },
  });
