import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

import { BOARD_MARGIN, COLUMN_GAP, COLUMN_HEADER_HEIGHT } from '../../board-layout';

export const createDealBoardStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    board: { flex: 1 },
    columns: { gap: COLUMN_GAP, paddingLeft: BOARD_MARGIN },
    columnHeader: {
      minHeight: COLUMN_HEADER_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    totals: { flex: 1, fontVariant: ['tabular-nums'] },
    dropTarget: {
      position: 'absolute',
      top: 0,
      right: -COLUMN_GAP / 2,
      bottom: spacing.sm,
      left: -COLUMN_GAP / 2,
      borderWidth: 1,
      borderColor: colors.primary,
      borderRadius: radius.bubble,
      backgroundColor: colors.primaryTint,
    },
    emptyColumn: {
      minHeight: 112,
      justifyContent: 'center',
      marginBottom: spacing.md,
      padding: spacing.xl,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.switchTrack,
      borderRadius: radius.card,
    },
    addButton: { marginBottom: spacing.lg },
    cardSlot: { marginBottom: 10, borderRadius: radius.card, backgroundColor: colors.controlBackground },
    hidden: { opacity: 0 },
    liftedCard: {
      position: 'absolute',
      pointerEvents: 'none',
      borderRadius: radius.card,
      boxShadow: [{ offsetX: 0, offsetY: 12, blurRadius: 28, spreadDistance: -14, color: colors.backdrop }],
    },
  });
