import { useEffect, useRef } from 'react';

/** Resets an unedited form when `defaultValues` change, as when a fetched row replaces its cached copy. */
export function useLatestDefaultValues<Values>(
  { isDirty, reset }: { isDirty: boolean; reset: (values: Values) => void },
  defaultValues: Values,
): void {
  const serializedValues = JSON.stringify(defaultValues);
  const appliedValuesRef = useRef(serializedValues);

  useEffect(() => {
    if (isDirty || serializedValues === appliedValuesRef.current) return;
    appliedValuesRef.current = serializedValues;
    reset(defaultValues);
  });
}
