import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createAvatarEditorStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    editor: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    progress: { width: 140 },
  });
