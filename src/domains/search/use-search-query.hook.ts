import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';

export const QUERY_LIMITS = { minLength: 2, maxLength: 200 };

export type QueryStatus = 'empty' | 'tooShort' | 'tooLong' | 'valid';

export function getQueryStatus(text: string): QueryStatus {
  // The server counts code points, where `length` would count an emoji twice.
  const codePointCount = [...text.trim()].length;
  if (codePointCount === 0) return 'empty';
  if (codePointCount < QUERY_LIMITS.minLength) return 'tooShort';
  return codePointCount > QUERY_LIMITS.maxLength ? 'tooLong' : 'valid';
}

/** Returns the status of `text`, and the query to send: null until a valid text has outlasted the debounce delay. */
export function useSearchQuery(text: string): { status: QueryStatus; query: string | null } {
  const status = getQueryStatus(text);
  const debouncedQuery = useDebouncedValue(status === 'valid' ? text.trim() : null);
  return { status, query: status === 'valid' ? debouncedQuery : null };
}
