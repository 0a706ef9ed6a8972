import dayjs, { type ConfigType } from 'dayjs';
import { getCalendars } from 'expo-localization';

import { i18n } from './i18n';

const USES_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock ?? true;
const BYTES_PER_KILOBYTE = 1024;

function countDaysAgo(instant: ConfigType): number {
  return dayjs().startOf('day').diff(dayjs(instant).startOf('day'), 'day');
}

/** "9:41" */
export function formatTime(instant: ConfigType): string {
  return dayjs(instant).format(USES_24_HOUR_CLOCK ? 'H:mm' : 'h:mm A');
}

/** "6 Jan", with the year unless it is the current one. */
export function formatDate(instant: ConfigType): string {
  return dayjs(instant).format(dayjs().isSame(instant, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday", "Tomorrow" or "6 Jan". */
export function formatDay(instant: ConfigType): string {
  switch (countDaysAgo(instant)) {
    case -1:
      return i18n.t('common.tomorrow');
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.yesterday');
    default:
      return formatDate(instant);
  }
}

/** "Today, 9:41" */
export function formatDayAndTime(instant: ConfigType): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** The time of a list row: "9:41", "Yesterday", "Fri" or "6 Jan". */
export function formatListTime(instant: ConfigType): string {
  const daysAgo = countDaysAgo(instant);
  if (daysAgo === 0) return formatTime(instant);
  return daysAgo > 1 && daysAgo < 7 ? dayjs(instant).format('ddd') : formatDay(instant);
}

export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}

/** "212 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE ? `${kilobytes} KB` : `${formatNumber(kilobytes / BYTES_PER_KILOBYTE)} MB`;
}
