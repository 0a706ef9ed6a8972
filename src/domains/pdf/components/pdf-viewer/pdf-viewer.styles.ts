import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPdfViewerStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.groupedBackground },
    controls: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    fieldButton: { borderRadius: radius.full },
  });
