import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const TOOLBAR_SIZE = { width: 142, height: 46 };

export const createFieldEditorStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    pageArea: { flex: 1, marginHorizontal: spacing.lg },
    page: { backgroundColor: colors.paper },
    pageImage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    fieldTarget: { position: 'absolute' },
    field: {
      position: 'absolute',
      zIndex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: 4,
      borderStyle: 'dashed',
      backgroundColor: colors.onFillMuted,
    },
    selectedField: { borderWidth: 2, borderStyle: 'solid' },
    toolbar: {
      ...TOOLBAR_SIZE,
      position: 'absolute',
      zIndex: 2,
      flexDirection: 'row',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: radius.full,
      borderColor: colors.switchTrack,
      backgroundColor: colors.surface,
    },
    navigator: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    pagePosition: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
    addButtons: { flexDirection: 'row', gap: spacing.sm },
    addButton: { flex: 1 },
  });
