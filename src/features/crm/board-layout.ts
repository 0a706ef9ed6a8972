export const BOARD_MARGIN = 16;
// Equal to the margin, so that the previous column ends exactly at the screen's edge.
export const COLUMN_GAP = BOARD_MARGIN;
export const COLUMN_HEADER_HEIGHT = 40;

const MAX_COLUMN_WIDTH = 320;
const NEXT_COLUMN_VISIBLE_WIDTH = 52;
const EDGE_WIDTH = 48;
const MIN_EDGE_APPROACH_DISTANCE = 12;

export interface BoardLayout {
  boardWidth: number;
  columnWidth: number;
  /** The distance between the left edges of two columns. */
  columnStride: number;
}

export function computeBoardLayout(boardWidth: number): BoardLayout {
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, boardWidth - BOARD_MARGIN - COLUMN_GAP - NEXT_COLUMN_VISIBLE_WIDTH);
  return { boardWidth, columnWidth, columnStride: columnWidth + COLUMN_GAP };
}

/** Returns the index of the column under `pointerX`, counted from the column at the left of the screen. */
export function getColumnIndex(pointerX: number, { columnStride }: BoardLayout): number {
  'worklet';
  return Math.max(0, Math.floor((pointerX - BOARD_MARGIN + COLUMN_GAP / 2) / columnStride));
}

/** Returns -1 at the left edge, 1 at the right edge, or else 0. Merely lifting a card at an edge scrolls nothing. */
export function getEdgeDirection(pointerX: number, translationX: number, { boardWidth }: BoardLayout): number {
  'worklet';
  if (Math.abs(translationX) < MIN_EDGE_APPROACH_DISTANCE) return 0;
  if (pointerX < EDGE_WIDTH) return -1;
  return pointerX > boardWidth - EDGE_WIDTH ? 1 : 0;
}
