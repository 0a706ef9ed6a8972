import { useState } from 'react';

import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';

// Every list endpoint accepts a query of this length.
const MAX_QUERY_LENGTH = 100;

/** The props of a `SearchField`, and the query that follows its text once typing pauses. */
export function useSearchField() {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  return {
    query,
    clearText: () => setText(''),
    fieldProps: { value: text, onChangeText: setText, maxLength: MAX_QUERY_LENGTH },
  };
}
