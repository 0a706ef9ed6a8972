// Deleting a row invalidates only its list, so that its closing screen does not report it as missing.
export const CLIENT_LIST_TAG = { type: 'Client', id: 'LIST' } as const;
export const DEAL_LIST_TAG = { type: 'Deal', id: 'LIST' } as const;
export const TASK_LIST_TAG = { type: 'Task', id: 'LIST' } as const;
export const RELATED_RECORDS_TAG = { type: 'Deal', id: 'RELATED_RECORDS' } as const;

/** A failed change invalidates nothing, because that would evict what must stay readable offline. */
export function invalidateOnSuccess<const Tags extends unknown[]>(...tags: Tags) {
  return (_result: unknown, error: unknown): Tags[number][] => (error ? [] : tags);
}
