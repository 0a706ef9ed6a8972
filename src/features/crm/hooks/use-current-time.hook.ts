import dayjs, { type Dayjs } from 'dayjs';
import { useEffect, useState } from 'react';

import { subscribeToClock } from '@/infrastructure/hooks/use-current-day.hook';

/** Keeps "Today" and "Overdue" right on a screen that stays open. */
export function useCurrentTime(): Dayjs {
  const [now, setNow] = useState(() => dayjs());
  useEffect(() => subscribeToClock(() => setNow(dayjs())), []);
  return now;
}
