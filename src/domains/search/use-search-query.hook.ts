import { countCharacters } from '@/infrastructure/forms/field-schemas';
import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';

export const QUERY_LIMITS = { minLength: 2, maxLength: 200 };

type QueryStatus = 'empty' | 'tooShort' | 'tooLong' | 'valid';

function getQueryStatus(text: string): QueryStatus {
  const characterCount = countCharacters(text.trim());
  if (characterCount === 0) return 'empty';
  if (characterCount < QUERY_LIMITS.minLength) return 'tooShort';
  return characterCount > QUERY_LIMITS.maxLength ? 'tooLong' : 'valid';
}

/** Returns the status of `text`, and the query to send: null until a valid text has been unchanged for the debounce delay. */
export function useSearchQuery(text: string): { status: QueryStatus; query: string | null } {
  const status = getQueryStatus(text);
  const debouncedQuery = useDebouncedValue(status === 'valid' ? text.trim() : null);
  return { status, query: status === 'valid' ? debouncedQuery : null };
}
