import dayjs from 'dayjs';

import { getSuggestedDueTimes, getTaskGroup, sortTasks } from './task-schedule';

const NOW = dayjs('2027-01-10T15:20');

test.each([
  ['2027-01-10T15:19', 'overdue'],
  ['2027-01-10T23:59', 'today'],
  ['2027-01-11T00:00', 'upcoming'],
])('an open task that is due at %s local time is %s', (localTime, expectedGroup) => {
  expect(getTaskGroup({ done: false, dueAt: dayjs(localTime).toISOString() }, NOW)).toBe(expectedGroup);
});

test('a completed task is never overdue', () => {
  expect(getTaskGroup({ done: true, dueAt: '2020-01-01T00:00:00Z' }, NOW)).toBe('done');
});

test('suggests the next hour, the next morning and the morning in a week', () => {
  const localTimes = getSuggestedDueTimes(NOW).map(({ dueAt }) => dayjs(dueAt).format('MM-DD HH:mm'));

  expect(localTimes).toEqual(['01-10 16:20', '01-11 09:00', '01-17 09:00']);
});

test('sorts open tasks by due time, before the completed ones', () => {
  const tasks = [
    { id: 'completed', done: true, dueAt: '2027-01-01T09:00:00Z' },
    { id: 'later', done: false, dueAt: '2027-01-03T09:00:00Z' },
    { id: 'earlier', done: false, dueAt: '2027-01-02T09:00:00Z' },
  ];

  expect(sortTasks(tasks).map(({ id }) => id)).toEqual(['earlier', 'later', 'completed']);
});
