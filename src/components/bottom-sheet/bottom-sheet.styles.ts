import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createBottomSheetStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    modal: { margin: 0 },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    container: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      marginTop: spacing.xxxl,
      overflow: 'hidden',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    tallSheet: { flex: 1 },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.switchTrack,
    },
    header: { gap: spacing.sm },
    listHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    footer: { borderTopWidth: 1, borderTopColor: colors.border },
  });
