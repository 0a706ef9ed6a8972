import { useEffect, useState } from 'react';

/** Counts down to `endTime`, in milliseconds since the epoch. It stays right across time in the background. */
export function useRemainingSeconds(endTime: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => {
      setNow(Date.now());
      if (Date.now() >= endTime) clearInterval(timer);
    }, 250);
    return () => clearInterval(timer);
  }, [endTime]);

  return Math.max(0, Math.ceil((endTime - now) / 1000));
}
