import type { FieldPlacementRequest, PageSize } from '@/infrastructure/api/generated/schema';

/** Fractions of the displayed page, from its top left corner. */
export type FieldRect = Pick<FieldPlacementRequest, 'x' | 'y' | 'width' | 'height'>;
export type FieldType = FieldPlacementRequest['type'];

const DEFAULT_SIZES_POINTS: Record<FieldType, PageSize> = {
  signature: { width: 170, height: 50 },
  date: { width: 90, height: 24 },
};
const A4_WIDTH_POINTS = 595;
const MIN_FRACTION = 0.012;
const MAX_FRACTION = 0.9;
const FIELD_SPACING = 0.08;
const MAX_STACKED_FIELD_COUNT = 3;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the rectangle as far as the page's edges allow. */
export function moveRect(rect: FieldRect, deltaX: number, deltaY: number): FieldRect {
  const { x, y, width, height } = rect;
  return { x: clamp(x + deltaX, 0, 1 - width), y: clamp(y + deltaY, 0, 1 - height), width, height };
}

/** Scales the rectangle about its centre, within the size limits. */
export function scaleRect(rect: FieldRect, factor: number): FieldRect {
  const width = clamp(rect.width * factor, MIN_FRACTION, MAX_FRACTION);
  const height = clamp(rect.height * factor, MIN_FRACTION, MAX_FRACTION);
  return moveRect({ ...rect, width, height }, (rect.width - width) / 2, (rect.height - height) / 2);
}

/** Whether `factor` keeps both sides within the size limits, and so keeps the rectangle's shape. */
export function canScaleRect(rect: FieldRect, factor: number): boolean {
  return [rect.width * factor, rect.height * factor].every((side) => side >= MIN_FRACTION && side <= MAX_FRACTION);
}

/** Returns a rectangle near `visibleCenterY`, apart from the last of the page's `fieldCount` fields. */
export function createDefaultRect(
  type: FieldType,
  pageSize: PageSize,
  fieldCount: number,
  visibleCenterY: number,
): FieldRect {
  const width = DEFAULT_SIZES_POINTS[type].width / pageSize.width;
  const height = DEFAULT_SIZES_POINTS[type].height / pageSize.height;
  const centerY = visibleCenterY + ((fieldCount % MAX_STACKED_FIELD_COUNT) - 1) * FIELD_SPACING;
  // Scanners often save pages several times larger than the paper.
  const pageScale = Math.max(1, Math.min(pageSize.width, pageSize.height) / A4_WIDTH_POINTS);
  return scaleRect({ x: 0.5 - width / 2, y: centerY - height / 2, width, height }, pageScale);
}
