import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

import { CANVAS_SIZE } from '../../services/signature-strokes';

export const createSignatureInputStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    name: { flex: 1, fontSize: 34, lineHeight: sizes.touchTarget },
    drawing: { flex: 1, height: sizes.touchTarget },
    action: { minWidth: sizes.touchTarget, maxWidth: '45%', minHeight: sizes.touchTarget, justifyContent: 'center' },
    padFrame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.paperLine,
      backgroundColor: colors.paper,
    },
    pad: { aspectRatio: CANVAS_SIZE.width / CANVAS_SIZE.height },
    baseline: {
      position: 'absolute',
      left: spacing.xl,
      right: spacing.xl,
      bottom: '24%',
      height: 1,
      backgroundColor: colors.paperLine,
    },
    padActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  });
