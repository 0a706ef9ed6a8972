import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns a key for today, and renders again when the app returns to the foreground on a later day. */
export function useCurrentDay(): string {
  return useSyncExternalStore(subscribeToAppState, () => new Date().toDateString());
}
