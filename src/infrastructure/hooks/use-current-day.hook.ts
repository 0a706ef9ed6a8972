import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 15_000;

/** Calls `listener` at intervals, and on return from the background, where timers stop. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Renders the caller again when the phone's calendar day changes. */
export function useCurrentDay(): string {
  return useSyncExternalStore(subscribeToClock, () => new Date().toDateString());
}
