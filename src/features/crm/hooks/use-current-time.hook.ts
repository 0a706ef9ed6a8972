import dayjs, { type Dayjs } from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 15_000;

/** Keeps "Today" and "Overdue" right on a screen that stays open. */
export function useCurrentTime(): Dayjs {
  const [now, setNow] = useState(() => dayjs());

  useEffect(() => {
    const updateTime = () => setNow(dayjs());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
