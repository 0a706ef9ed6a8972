import type { TimelineStep } from '@/components/timeline/timeline';
import { getCounterparty } from '@/domains/orders/order-parties';
import { getShortUserName } from '@/domains/users/user-names';
import type { Order, OrderEvent } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

const STATUSES_AFTER_PENDING = ['accepted', 'fulfilled', 'received'] as const;

function getEventState(order: Order, event: OrderEvent): TimelineStep['state'] {
  if (event.status === 'cancelled') return 'failed';
  return event.status === order.status && order.status !== 'received' ? 'current' : 'done';
}

function buildEventStep(order: Order, event: OrderEvent): TimelineStep {
  const actor = event.actorRole === order.role ? 'byYou' : 'byOther';
  const reason = event.isAccountDeletion ? i18n.t('orders.accountDeleted') : event.reason;
  return {
    key: event.status,
    title: i18n.t(`orders.events.${event.status}.${actor}`, { name: getShortUserName(getCounterparty(order)) }),
    subtitle: [formatDayAndTime(event.createdAt), reason].filter(Boolean).join('\n'),
    state: getEventState(order, event),
  };
}

/** What has happened, followed by the steps that remain unless the order is cancelled. */
export function buildTimelineSteps(order: Order): TimelineStep[] {
  const pastSteps = order.events.map((event) => buildEventStep(order, event));
  if (order.status === 'cancelled') return pastSteps;

  const name = getShortUserName(getCounterparty(order));
  const remainingStatuses = STATUSES_AFTER_PENDING.filter((status) => !pastSteps.some((step) => step.key === status));
  const upcomingSteps = remainingStatuses.map((status): TimelineStep => ({
    key: status,
    title: i18n.t(`orders.statuses.${status}`),
    subtitle: i18n.t(`orders.upcoming.${status}.${order.role}`, { name }),
    state: 'upcoming',
  }));
  return [...pastSteps, ...upcomingSteps];
}
