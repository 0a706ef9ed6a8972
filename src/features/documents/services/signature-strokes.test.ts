import {
  convertToCanvasPoint,
  createDrawing,
  extendStroke,
  isDrawingLargeEnough,
  startStroke,
} from './signature-strokes';

test('a touch is scaled from the pad to the canvas', () => {
  expect(convertToCanvasPoint({ x: 150, y: 75 }, 300)).toEqual([300, 150]);
});

test('a touch outside the pad is moved to its edge', () => {
  expect(convertToCanvasPoint({ x: -20, y: 900 }, 300)).toEqual([0, 300]);
});

test('a point next to the previous one is skipped', () => {
  expect(extendStroke([[[10, 10]]], [11, 11])).toEqual([[[10, 10]]]);
});

test('a drawing stops growing at the limit of the server', () => {
  const fullDrawing = [Array(3000).fill([10, 10])];

  expect(extendStroke(startStroke(fullDrawing, [50, 50]), [90, 90]).flat()).toHaveLength(3000);
});

test.each([[[]], [[[[10, 10]]]]])('the drawing %j is too small to be a signature', (strokes) => {
  expect(isDrawingLargeEnough(strokes)).toBe(false);
});

test('the view box leaves out the empty canvas', () => {
  const stroke = [
    [100, 50],
    [300, 150],
  ];

  expect(createDrawing([stroke]).viewBox).toBe('95 45 210 110');
});
