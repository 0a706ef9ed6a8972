import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createCountBadgeStyles = ({ radius }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 20,
      minHeight: 20,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radius.full,
    },
  });
