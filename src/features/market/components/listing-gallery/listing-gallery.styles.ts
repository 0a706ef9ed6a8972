import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

const ASPECT_RATIO = 4 / 3;

export const createListingGalleryStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    gallery: { gap: spacing.md },
    frame: {
      aspectRatio: ASPECT_RATIO,
      overflow: 'hidden',
      borderRadius: radius.card,
    },
    page: { aspectRatio: ASPECT_RATIO, overflow: 'hidden', backgroundColor: colors.inputBackground },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: -spacing.xs },
    dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.switchTrack },
    currentDot: { width: 18, backgroundColor: colors.primary },
  });
