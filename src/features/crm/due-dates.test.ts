import dayjs from 'dayjs';

import { describeDueDate, formatCalendarDate, parseCalendarDate } from './due-dates';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 10, 23, 30)));

test('a calendar date survives parsing and formatting', () => {
  expect(formatCalendarDate(parseCalendarDate('2027-03-14'))).toBe('2027-03-14');
});

test.each([
  ['2027-01-08', '2 days late', 'danger'],
  ['2027-01-09', '1 day late', 'danger'],
  ['2027-01-10', 'Today', 'warning'],
  ['2027-01-11', 'Tomorrow', 'warning'],
  ['2027-01-28', '28 Jan', 'neutral'],
])('an open deal that is due on %s shows "%s"', (dueDate, label, tone) => {
  expect(describeDueDate({ dueDate, stage: 'proposal' }, dayjs())).toMatchObject({ label, tone });
});

test('a closed deal is never late', () => {
  expect(describeDueDate({ dueDate: '2027-01-08', stage: 'won' }, dayjs())).toMatchObject({ label: '8 Jan' });
});
