import { canScaleRect, createDefaultRect, moveRect, scaleRect } from './field-geometry';

const RECT = { x: 0.25, y: 0.5, width: 0.25, height: 0.125 };

test('a moved field stops at the edges of the page', () => {
  expect(moveRect(RECT, 5, -5)).toEqual({ ...RECT, x: 0.75, y: 0 });
});

test('a scaled field keeps its centre', () => {
  expect(scaleRect(RECT, 2)).toEqual({ x: 0.125, y: 0.4375, width: 0.5, height: 0.25 });
});

test('a field cannot grow past the width of the page', () => {
  expect(canScaleRect(RECT, 4)).toBe(false);
});

test.each([
  { width: 20, height: 20 },
  { width: 595, height: 842 },
  { width: 200, height: 14400 },
])('a new field lies within a page of $width x $height', (pageSize) => {
  const { x, y, width, height } = createDefaultRect('signature', pageSize, 5, 0.95);

  expect([x >= 0, y >= 0, x + width <= 1, y + height <= 1]).toEqual([true, true, true, true]);
});
