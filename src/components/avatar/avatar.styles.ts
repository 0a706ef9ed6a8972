import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createAvatarStyles = ({ radius }: Theme) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.full },
  });
