import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createIconButtonStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    circle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
    badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
  });
