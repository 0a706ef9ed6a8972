import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createListingDetailsStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { gap: spacing.xxs },
    title: { marginTop: spacing.sm },
    priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
    description: { marginTop: -spacing.xs, lineHeight: 22 },
  });
