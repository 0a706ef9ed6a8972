import dayjs, { type Dayjs } from 'dayjs';

import type { StatusLabelProps } from '@/components/status-label/status-label';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { formatDate, formatDay } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

import { isClosedStage } from './deal-stages';

/** Returns local midnight. `new Date('2027-01-28')` is midnight in UTC, the day before in the Americas. */
export function parseCalendarDate(calendarDate: string): Date {
  return dayjs(calendarDate).toDate();
}

export function formatCalendarDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function describeDueDate(deal: Pick<Deal, 'dueDate' | 'stage'>, now: Dayjs): StatusLabelProps | null {
  if (!deal.dueDate) return null;
  const dueDate = parseCalendarDate(deal.dueDate);
  // Rounded, because a day with a daylight-saving change is not 24 hours long.
  const remainingDayCount = Math.round(dayjs(dueDate).diff(now.startOf('day'), 'day', true));

  if (isClosedStage(deal.stage) || remainingDayCount > 1) {
    return { label: formatDate(dueDate), icon: 'calendar', tone: 'neutral' };
  }
  if (remainingDayCount >= 0) return { label: formatDay(dueDate), icon: 'calendar', tone: 'warning' };
  return { label: i18n.t('crm.deals.daysLate', { count: -remainingDayCount }), icon: 'alert-circle', tone: 'danger' };
}
