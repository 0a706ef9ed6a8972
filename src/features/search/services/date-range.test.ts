import { createPresetRange, formatApiDate, formatDateRange, isReversedRange } from './date-range';

const MARCH_2 = new Date(2026, 2, 2, 18);
const MARCH_9 = new Date(2026, 2, 9);

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 10, 0, 30)));

test.each([
  ['today', '2026-03-10'],
  ['last7Days', '2026-03-04'],
  ['last30Days', '2026-02-09'],
  ['thisYear', '2026-01-01'],
])('the preset %s starts on %s', (preset, expectedDate) => {
  expect(formatApiDate(createPresetRange(preset).firstDay)).toBe(expectedDate);
});

test.each([
  [{ firstDay: MARCH_2, lastDay: MARCH_9 }, '2 Mar – 9 Mar'],
  [{ firstDay: MARCH_2, lastDay: MARCH_2 }, '2 Mar'],
  [{ firstDay: MARCH_2 }, 'Since 2 Mar'],
  [{ lastDay: MARCH_9 }, 'Until 9 Mar'],
])('labels the range %j as "%s"', (dateRange, expectedLabel) => {
  expect(formatDateRange(dateRange)).toBe(expectedLabel);
});

test('a range that ends before its first day is reversed', () => {
  expect(isReversedRange({ firstDay: MARCH_9, lastDay: MARCH_2 })).toBe(true);
});

test('a range within one day is not reversed, whatever its times', () => {
  expect(isReversedRange({ firstDay: MARCH_2, lastDay: new Date(2026, 2, 2, 9) })).toBe(false);
});
