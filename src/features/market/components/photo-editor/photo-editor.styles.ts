import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createPhotoEditorStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    editor: { gap: 6 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: colors.inputBackground },
    dimmed: { opacity: 0.4 },
    overlay: { position: 'absolute', right: 6, bottom: 6, left: 6, pointerEvents: 'none' },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.switchTrack,
      borderRadius: radius.input,
    },
  });
