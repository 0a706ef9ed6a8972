import { computeBoardLayout, getColumnIndex, getEdgeDirection } from './board-layout';

const LAYOUT = computeBoardLayout(390);

test.each([
  [0, 0],
  [320, 0],
  [340, 1],
])('the pointer at x=%d is over column %d', (pointerX, expectedIndex) => {
  expect(getColumnIndex(pointerX, LAYOUT)).toBe(expectedIndex);
});

test.each([
  [20, -1],
  [195, 0],
  [370, 1],
])('dragging to x=%d scrolls in direction %d', (pointerX, expectedDirection) => {
  expect(getEdgeDirection(pointerX, 100, LAYOUT)).toBe(expectedDirection);
});

test('lifting a card at the edge does not scroll', () => {
  expect(getEdgeDirection(20, 0, LAYOUT)).toBe(0);
});
