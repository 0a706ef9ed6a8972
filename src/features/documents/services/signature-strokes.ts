export type Point = [x: number, y: number];
export type Strokes = Point[][];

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
  const stroke = strokes.at(-1) ?? [];
  const [lastX, lastY] = stroke.at(-1) ?? point;
  if (isFull(strokes) || Math.hypot(point[0] - lastX, point[1] - lastY) < MIN_POINT_DISTANCE) return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

function getBounds(strokes: Strokes) {
  const xValues = strokes.flat().map(([x]) => x);
  const yValues = strokes.flat().map(([, y]) => y);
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
    const curves = stroke.map(([x, y], index) => {
      const [nextX, nextY] = stroke[index + 1] ?? [x, y];
      return `Q${x},${y} ${(x + nextX) / 2},${(y + nextY) / 2}`;
    });
    return `M${stroke[0]}${curves.join('')}`;
  });
  return strokePaths.join('');
}

/** Returns the SVG path, and a view box without the empty canvas around it. */
export function createDrawing(storedStrokes: number[][][]): { path: string; viewBox: string } {
  // OpenAPI 3.0 cannot describe a pair, which the server guarantees.
  const strokes = storedStrokes as Strokes;
  const { left, top, width, height } = getBounds(strokes);
  const viewBox = [left - PEN_WIDTH, top - PEN_WIDTH, width + 2 * PEN_WIDTH, height + 2 * PEN_WIDTH].join(' ');
  return { path: createStrokePath(strokes), viewBox };
}
