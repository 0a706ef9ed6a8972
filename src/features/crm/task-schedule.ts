import type { Dayjs } from 'dayjs';

import type { Task } from '@/infrastructure/api/generated/schema';

const START_OF_WORKDAY_HOUR = 9;

export type TaskGroup = 'overdue' | 'today' | 'upcoming' | 'done';

export function getTaskGroup(task: Pick<Task, 'done' | 'dueAt'>, now: Dayjs): TaskGroup {
  if (task.done) return 'done';
  if (now.isAfter(task.dueAt)) return 'overdue';
  return now.isSame(task.dueAt, 'day') ? 'today' : 'upcoming';
}

/** Restores the server's order after a change in the cache: open tasks by due time, then the completed ones. */
export function sortTasks(tasks: Task[]): Task[] {
  const openTasks = tasks.filter((task) => !task.done);
  openTasks.sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt));
  return [...openTasks, ...tasks.filter((task) => task.done)];
}

export function getTaskLinkName({ client, deal }: Pick<Task, 'client' | 'deal'>): string | undefined {
  return client?.name ?? deal?.title;
}

function getMorningAfter(now: Dayjs, dayCount: number): Date {
  return now.add(dayCount, 'day').hour(START_OF_WORKDAY_HOUR).startOf('hour').toDate();
}

/** The due times that the editor and the task menu offer. */
export function getSuggestedDueTimes(now: Dayjs) {
  return [
    { name: 'inOneHour', dueAt: now.add(1, 'hour').startOf('minute').toDate() },
    { name: 'tomorrow', dueAt: getMorningAfter(now, 1) },
    { name: 'nextWeek', dueAt: getMorningAfter(now, 7) },
  ] as const;
}

export function getDefaultDueTime(now: Dayjs): Date {
  return getMorningAfter(now, 1);
}
