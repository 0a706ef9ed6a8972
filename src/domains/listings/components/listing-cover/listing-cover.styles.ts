import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createListingCoverStyles = ({ colorScheme }: Theme) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    tint: { opacity: colorScheme === 'dark' ? 0.45 : 0.15 },
  });
