import dayjs from 'dayjs';

import { formatDate } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

const PRESET_FIRST_DAYS = {
  today: () => dayjs(),
  last7Days: () => dayjs().subtract(6, 'day'),
  last30Days: () => dayjs().subtract(29, 'day'),
  thisYear: () => dayjs().startOf('year'),
};

export type DatePreset = keyof typeof PRESET_FIRST_DAYS;
export const DATE_PRESETS = Object.keys(PRESET_FIRST_DAYS) as DatePreset[];

/** Inclusive local days. A missing day leaves that end open. */
export interface DateRange {
  firstDay?: Date;
  lastDay?: Date;
  preset?: DatePreset;
}

export function createPresetRange(preset: DatePreset): DateRange {
  return { preset, firstDay: PRESET_FIRST_DAYS[preset]().toDate() };
}

export function isReversedRange({ firstDay, lastDay }: DateRange): boolean {
  return firstDay !== undefined && lastDay !== undefined && dayjs(lastDay).isBefore(firstDay, 'day');
}

export function formatApiDate(day: Date): string {
  return dayjs(day).format('YYYY-MM-DD');
}

export function formatDateRange({ firstDay, lastDay, preset }: DateRange): string {
  if (preset) return i18n.t(`search.dates.${preset}`);
  if (!lastDay) return i18n.t('search.dates.since', { date: formatDate(firstDay) });
  if (!firstDay) return i18n.t('search.dates.until', { date: formatDate(lastDay) });
  if (dayjs(firstDay).isSame(lastDay, 'day')) return formatDate(firstDay);
  return `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
