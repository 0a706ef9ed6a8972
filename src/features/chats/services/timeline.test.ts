import { createMessage } from '@/testing/chat-factories';

import { buildTimeline } from './timeline';

test('only the latest reference to an order keeps its card', () => {
  const reference = { type: 'order', id: 'order', title: 'House espresso' };

  const rows = buildTimeline(
    [createMessage(1, { reference }), createMessage(2), createMessage(3, { reference })],
    [],
    null,
  );

  expect(rows.map((row) => row.isSuperseded)).toEqual([true, false, false]);
});

test('consecutive references to an order share the row of the last one', () => {
  const reference = { type: 'order', id: 'order', title: 'House espresso' };

  const rows = buildTimeline([createMessage(1, { reference }), createMessage(2, { reference })], [], null);

  expect(rows.map((row) => row.key)).toEqual(['message-2']);
});

test('the first message of each day starts a day', () => {
  const days = ['2027-01-08T12:00:00Z', '2027-01-08T12:01:00Z', '2027-01-10T12:00:00Z'];

  const rows = buildTimeline(
    days.map((sentAt, index) => createMessage(index, { sentAt })),
    [],
    null,
  );

  expect(rows.map((row) => row.dayStart)).toEqual([days[0], undefined, days[2]]);
});

test('the first unread message starts a run, so that it shows its sender', () => {
  const rows = buildTimeline([createMessage(1), createMessage(2), createMessage(3)], [], 2);

  expect(rows.map((row) => row.startsRun)).toEqual([true, true, false]);
});

test('a queued message that the server already has appears once', () => {
  const message = createMessage(1);

  expect(buildTimeline([message], [{ clientKey: message.clientKey, queuedAt: message.sentAt }], null)).toHaveLength(1);
});
