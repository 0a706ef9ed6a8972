import { notificationsApi } from '@/domains/notifications/notifications.service';
import { requestNotificationPermission } from '@/domains/notifications/notifications.thunks';
import { socketConnected } from '@/infrastructure/realtime/realtime.actions';
import { createTask } from '@/testing/crm-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createFakeNotifications } from '@/testing/fake-notifications';
import { createSignedInApp } from '@/testing/render-app';

import { tasksApi } from './tasks.service';

async function dispatchAndSettle(store, action) {
  await store.dispatch(action);
  await jest.advanceTimersByTimeAsync(1000);
}

async function connectApp({ hasPushGateway = false, isOffline = false, scheduledIds = [] } = {}) {
  const server = { upcomingTasks: [createTask({ client: { id: 'maya', name: 'Maya' } })] };
  const routes = {
    'GET /me/notification-settings': { hasPushGateway, tasks: true },
    'PATCH /me/notification-settings': {},
    'GET /tasks/upcoming': () => server.upcomingTasks,
    'PATCH /tasks/call': createTask(),
  };
  installFakeApi(isOffline ? {} : routes);

  const schedule = new Map(scheduledIds.map((id) => [id, {}]));
  const notifications = Object.assign(createFakeNotifications(), {
    scheduleNotification: async (notification) => void schedule.set(notification.id, notification),
    cancelScheduledNotification: async (id) => void schedule.delete(id),
    getScheduledNotificationIds: async () => [...schedule.keys()],
  });
  const { store } = await createSignedInApp({ device: createFakeDevice({ notifications }) });
  await dispatchAndSettle(store, socketConnected());
  return { store, server, schedule };
}

test('schedules a reminder that opens its task when the server has no push gateway', async () => {
  const { schedule } = await connectApp();

  expect([...schedule.values()]).toEqual([
    {
      id: 'task:call',
      title: 'Call',
      body: 'Task due · Maya',
      path: 'tasks/call',
      date: new Date('2099-01-28T09:00:00Z'),
    },
  ]);
});

test('leaves reminders to a server that has a push gateway', async () => {
  const { schedule } = await connectApp({ hasPushGateway: true, scheduledIds: ['task:call'] });

  expect(schedule.size).toBe(0);
});

test('moves the reminder of a rescheduled task', async () => {
  const { store, server, schedule } = await connectApp();
  const dueAt = '2099-02-01T09:00:00Z';
  server.upcomingTasks = [createTask({ dueAt })];

  await dispatchAndSettle(store, tasksApi.endpoints.updateTask.initiate({ taskId: 'call', dueAt }));

  expect(schedule.get('task:call').date).toEqual(new Date(dueAt));
});

test('cancels the reminder of a completed task', async () => {
  const { store, server, schedule } = await connectApp();
  server.upcomingTasks = [];

  await dispatchAndSettle(store, tasksApi.endpoints.updateTask.initiate({ taskId: 'call', done: true }));

  expect(schedule.size).toBe(0);
});

test('cancels every reminder when the user turns task notifications off', async () => {
  const { store, schedule } = await connectApp();

  await dispatchAndSettle(store, notificationsApi.endpoints.updateNotificationSettings.initiate({ tasks: false }));

  expect(schedule.size).toBe(0);
});

test('keeps scheduled reminders while the server is unreachable', async () => {
  const { schedule } = await connectApp({ isOffline: true, scheduledIds: ['task:call'] });

  expect([...schedule.keys()]).toEqual(['task:call']);
});

test('schedules the reminders again once permission is granted', async () => {
  const { store, schedule } = await connectApp();
  schedule.clear();

  await dispatchAndSettle(store, requestNotificationPermission());

  expect([...schedule.keys()]).toEqual(['task:call']);
});
