import { notificationsApi } from '@/domains/notifications/notifications.service';
import type { Task } from '@/infrastructure/api/generated/schema';
import type { LocalNotification } from '@/infrastructure/device/notifications/notifications.types';
import { i18n } from '@/infrastructure/i18n/i18n';
import { socketConnected } from '@/infrastructure/realtime/realtime.actions';
import type { RootState, StartListening } from '@/infrastructure/store/store.types';

import { tasksApi } from './tasks.service';
import { getTaskLinkName } from '../task-schedule';

const REMINDER_ID_PREFIX = 'task:';
const NO_TASKS: Task[] = [];

const { getNotificationPermission, getNotificationSettings } = notificationsApi.endpoints;
const { getUpcomingTasks } = tasksApi.endpoints;
const selectPermission = getNotificationPermission.select();
const selectSettings = getNotificationSettings.select();
const selectUpcomingTasks = getUpcomingTasks.select();

function selectNeedsLocalReminders(state: RootState): boolean {
  const settings = selectSettings(state).data;
  return settings !== undefined && settings.tasks && !settings.hasPushGateway;
}

/** Returns undefined while that is unknown, so that an offline start keeps the scheduled reminders. */
function selectTasksToSchedule(state: RootState): Task[] | undefined {
  if (selectSettings(state).data === undefined) return undefined;
  return selectNeedsLocalReminders(state) ? selectUpcomingTasks(state).data : NO_TASKS;
}

function createReminder(task: Task): LocalNotification {
  return {
    id: `${REMINDER_ID_PREFIX}${task.id}`,
    title: task.title,
    body: [i18n.t('crm.tasks.reminderBody'), getTaskLinkName(task)].filter(Boolean).join(' · '),
    path: `tasks/${task.id}`,
    date: new Date(task.dueAt),
  };
}

/** Where the server has no push gateway, keeps the phone's scheduled notifications equal to the upcoming tasks. */
export function registerLocalReminderListeners(startListening: StartListening): void {
  startListening({
    actionCreator: socketConnected,
    effect: async (_action, { dispatch }) => {
      await dispatch(getNotificationSettings.initiate(undefined, { subscribe: false, forceRefetch: true }));
    },
  });

  // The subscription makes every change of a task, and every reconnect, fetch the upcoming tasks again.
  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsLocalReminders(state) && !selectNeedsLocalReminders(previousState),
    effect: async (_action, { dispatch, condition }) => {
      const subscription = dispatch(getUpcomingTasks.initiate(undefined, { forceRefetch: true }));
      await condition((_laterAction, state) => !selectNeedsLocalReminders(state));
      subscription.unsubscribe();
    },
  });

  // The first task is saved before the permission prompt is answered, and iOS can refuse its reminder until then.
  startListening({
    predicate: (_action, state, previousState) =>
      selectTasksToSchedule(state) !== selectTasksToSchedule(previousState) ||
      selectPermission(state).data !== selectPermission(previousState).data,
    effect: async (_action, { getState, cancelActiveListeners, pause, extra: { device } }) => {
      cancelActiveListeners();
      const reminders = selectTasksToSchedule(getState())?.map(createReminder);
      if (!reminders) return;

      const { notifications } = device;
      const obsoleteIds = (await pause(notifications.getScheduledNotificationIds())).filter(
        (id) => id.startsWith(REMINDER_ID_PREFIX) && !reminders.some((reminder) => reminder.id === id),
      );
      for (const id of obsoleteIds) await pause(notifications.cancelScheduledNotification(id));
      for (const reminder of reminders) {
        if (reminder.date > new Date()) await pause(notifications.scheduleNotification(reminder));
      }
    },
  });
}
