import type { Signature } from './saved-signature.slice';

export type Strokes = NonNullable<Signature['strokes']>;
export type Point = Strokes[number][number];

// The server enforces the same limits.
export const CANVAS_SIZE = { width: 600, height: 300 };
const MAX_POINT_COUNT = 3000;
const MIN_DRAWING_EXTENT = 30;

export const PEN_WIDTH = 5;
const MIN_POINT_DISTANCE = 3;

function isFull(strokes: Strokes): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT;
}

/** Converts a touch on a pad of `padWidth` to the nearest canvas point. */
export function convertToCanvasPoint(touch: { x: number; y: number }, padWidth: number): Point {
  const convertValue = (value: number, maximum: number) =>
    Math.min(Math.max(Math.round((value * CANVAS_SIZE.width) / padWidth), 0), maximum);
  return [convertValue(touch.x, CANVAS_SIZE.width), convertValue(touch.y, CANVAS_SIZE.height)];
}

export function startStroke(strokes: Strokes, point: Point): Strokes {
  return isFull(strokes) ? strokes : [...strokes, [point]];
}

export function extendStroke(strokes: Strokes, point: Point): Strokes {
  const stroke = strokes.at(-1);
  if (!stroke || isFull(strokes)) return strokes;
  const [lastX, lastY] = stroke[stroke.length - 1];
  if (Math.hypot(point[0] - lastX, point[1] - lastY) < MIN_POINT_DISTANCE) return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

function getBounds(strokes: Strokes) {
  const [xValues, yValues] = [0, 1].map((axis) => strokes.flat().map((point) => point[axis]));
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

/** A tap or two is not a signature. */
export function isDrawingLargeEnough(strokes: Strokes): boolean {
  const { width, height } = getBounds(strokes);
  return Math.max(width, height) >= MIN_DRAWING_EXTENT;
}

/** Joins the midpoints of the sampled points with quadratic curves, as the signed copy does. */
export function createStrokePath(strokes: Strokes): string {
  const strokePaths = strokes.map((stroke) => {
    const curves = stroke.slice(1).map(([nextX, nextY], index) => {
      const [x, y] = stroke[index];
      return `Q${x},${y} ${(x + nextX) / 2},${(y + nextY) / 2}`;
    });
    return `M${stroke[0]}${curves.join('')}L${stroke.at(-1)}`;
  });
  return strokePaths.join('');
}

/** Returns the SVG path, and a view box without the empty canvas around it. */
export function createDrawing(strokes: Strokes): { path: string; viewBox: string } {
  const { left, top, width, height } = getBounds(strokes);
  const viewBox = [left - PEN_WIDTH, top - PEN_WIDTH, width + 2 * PEN_WIDTH, height + 2 * PEN_WIDTH].join(' ');
  return { path: createStrokePath(strokes), viewBox };
}
