import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createLegalLinksStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  });
