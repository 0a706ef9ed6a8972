import { createUser, CURRENT_USER } from '@/testing/render-app';

import { buildTimelineSteps } from './order-timeline';

function createEvent(status, actorRole, overrides = {}) {
  return { status, actorRole, reason: '', isAccountDeletion: false, createdAt: '2026-01-06T12:00:00Z', ...overrides };
}

function createSoldOrder(laterEvents, buyer = createUser()) {
  const events = [createEvent('pending', 'buyer'), ...laterEvents];
  return { role: 'seller', seller: CURRENT_USER, buyer, events, status: events.at(-1).status };
}

it('names who acted, and lists the remaining steps', () => {
  const steps = buildTimelineSteps(createSoldOrder([createEvent('accepted', 'seller')]));

  expect(steps.map(({ title, state }) => [title, state])).toEqual([
    ['Ordered by Maya', 'done'],
    ['Accepted by you', 'current'],
    ['Fulfilled', 'upcoming'],
    ['Received', 'upcoming'],
  ]);
});

it('marks every step of a received order as done', () => {
  const events = [
    createEvent('accepted', 'seller'),
    createEvent('fulfilled', 'seller'),
    createEvent('received', 'buyer'),
  ];

  expect(buildTimelineSteps(createSoldOrder(events)).map((step) => step.state)).toEqual(Array(4).fill('done'));
});

it('ends at a cancellation, with its reason', () => {
  const steps = buildTimelineSteps(createSoldOrder([createEvent('cancelled', 'seller', { reason: 'Sold out' })]));

  expect(steps.at(-1)).toMatchObject({ title: 'Cancelled by you', subtitle: expect.stringContaining('Sold out') });
});

it('explains a cancellation by account deletion', () => {
  const event = createEvent('cancelled', 'buyer', { isAccountDeletion: true });

  const steps = buildTimelineSteps(createSoldOrder([event], createUser({ isDeleted: true })));

  expect(steps.at(-1).subtitle).toContain('Their account was deleted.');
});
