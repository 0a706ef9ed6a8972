import { useRef, useState } from 'react';

/** Wraps a button's action so that it shows progress, runs once at a time, and passes a rejection to `onError`. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void,
) {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...actionArguments)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
