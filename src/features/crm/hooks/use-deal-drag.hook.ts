import { type RefObject, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { Deal } from '@/infrastructure/api/generated/schema';
import { playImpactHaptic } from '@/infrastructure/device/haptics';
import { useTheme } from '@/styles/theme.context';

import {
  BOARD_MARGIN,
  type BoardLayout,
  COLUMN_HEADER_HEIGHT,
  getColumnIndex,
  getEdgeDirection,
} from '../board-layout';
import { DEAL_STAGES, type DealStage } from '../deal-stages';

const EDGE_SCROLL_INTERVAL_MS = 650;

interface Point {
  x: number;
  y: number;
}

interface DealDragOptions {
  boardRef: RefObject<View | null>;
  layout: BoardLayout;
  /** The column at the left of the screen. */
  columnIndex: number;
  onScrollToColumn: (columnIndex: number) => void;
  onDrop: (deal: Deal, stage: DealStage) => void;
}

/** The state of dragging a deal. A card's gesture drives it through `controls`, whose identity is stable. */
export function useDealDrag({ boardRef, layout, columnIndex, onScrollToColumn, onDrop }: DealDragOptions) {
  const { motionDurationMs } = useTheme();
  const [lift, setLift] = useState<{ deal: Deal; origin: Point }>();
  const [pointerZone, setPointerZone] = useState<{ columnOffset: number; edgeDirection: number }>();
  /** In window coordinates, and null once the finger has lifted. */
  const pointerX = useSharedValue<number | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });

  useAnimatedReaction(
    () => {
      const x = pointerX.get();
      if (x === null) return null;
      return {
        columnOffset: getColumnIndex(x, layout),
        edgeDirection: getEdgeDirection(x, translation.get().x, layout),
      };
    },
    (zone, previousZone) => {
      const isUnchanged =
        zone?.columnOffset === previousZone?.columnOffset && zone?.edgeDirection === previousZone?.edgeDirection;
      if (!isUnchanged) scheduleOnRN(setPointerZone, zone ?? undefined);
    },
  );

  const getStageAtOffset = (columnOffset: number) =>
    DEAL_STAGES[Math.min(columnIndex + columnOffset, DEAL_STAGES.length - 1)];
  const targetStage = lift && pointerZone && getStageAtOffset(pointerZone.columnOffset);
  const edgeDirection = pointerZone?.edgeDirection ?? 0;

  const scrollOneColumn = useEffectEvent(() => onScrollToColumn(columnIndex + edgeDirection));
  useEffect(() => {
    if (edgeDirection === 0) return;
    const timer = setInterval(scrollOneColumn, EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [edgeDirection]);

  useEffect(() => {
    if (targetStage) playImpactHaptic();
  }, [targetStage]);

  const startDrag = useLatestCallback((deal: Deal, card: View) => {
    boardRef.current?.measureInWindow((boardX, boardY) =>
      card.measureInWindow((x, y) => {
        if (pointerX.get() !== null) setLift({ deal, origin: { x: x - boardX, y: y - boardY } });
      }),
    );
  });

  /** `dropX` is null when the system interrupted the gesture. */
  const endDrag = useLatestCallback((dropX: number | null) => {
    // A release can precede the render of the lift.
    if (!lift) return setLift(undefined);
    const { deal, origin } = lift;
    const stage = (dropX !== null && getStageAtOffset(getColumnIndex(dropX, layout))) || deal.stage;
    const destination = {
      x: BOARD_MARGIN - origin.x,
      y: stage === deal.stage ? 0 : COLUMN_HEADER_HEIGHT - origin.y,
    };

    onDrop(deal, stage);
    translation.set(withTiming(destination, { duration: motionDurationMs }));
    setTimeout(() => setLift((currentLift) => (currentLift === lift ? undefined : currentLift)), motionDurationMs);
  });

  const controls = useMemo(
    () => ({ pointerX, translation, startDrag, endDrag }),
    [pointerX, translation, startDrag, endDrag],
  );
  return { lift, targetStage, controls };
}

export type DealDrag = ReturnType<typeof useDealDrag>;
