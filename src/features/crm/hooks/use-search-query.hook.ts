import { useState } from 'react';

import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';

import { MAX_QUERY_LENGTH } from '../form-schemas';

/** The props of a `SearchField`, and the query that follows its text once typing pauses. */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return { query, fieldProps: { value: text, onChangeText: setText, maxLength: MAX_QUERY_LENGTH } };
}
