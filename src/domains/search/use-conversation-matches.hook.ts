import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ConversationMatchPage } from '@/infrastructure/api/generated/schema';

import { useSearchConversationInfiniteQuery } from './search.service';

interface ConversationMatchesOptions {
  chatId: string;
  query: string | null;
  onSelectMatch: (sequence: number | undefined) => void;
}

function getSequences(data?: { pages: ConversationMatchPage[] }): number[] {
  return data?.pages.flatMap((page) => page.sequences) ?? [];
}

/** Steps through a chat's matches, starting at the newest. A refetch that adds or removes matches keeps the selection. */
export function useConversationMatches({ chatId, query, onSelectMatch }: ConversationMatchesOptions) {
  const request = useSearchConversationInfiniteQuery(query === null ? skipToken : { chatId, query });
  const [selection, setSelection] = useState<{ query: string | null; sequence?: number }>({ query });
  const sequences = getSequences(request.currentData);
  const [newestSequence] = sequences;

  if (selection.query !== query || (selection.sequence === undefined && newestSequence !== undefined)) {
    setSelection({ query, sequence: newestSequence });
  }

  const reportSelection = useEffectEvent(onSelectMatch);
  useEffect(() => {
    reportSelection(selection.sequence);
  }, [selection]);

  const selectedSequence = selection.sequence ?? Infinity;
  const newerSequences = sequences.filter((sequence) => sequence > selectedSequence);
  const findOlderSequence = (candidates: number[]) => candidates.find((sequence) => sequence < selectedSequence);

  function selectSequence(sequence: number | undefined) {
    // The query can change while a page loads.
    if (sequence !== undefined) setSelection((current) => (current.query === query ? { query, sequence } : current));
  }

  async function selectOlderMatch() {
    selectSequence(
      findOlderSequence(sequences) ?? findOlderSequence(getSequences((await request.fetchNextPage()).data)),
    );
  }

  const totalCount = request.currentData?.pages.at(-1)?.totalCount ?? 0;
  return {
    request,
    totalCount,
    position: Math.min(newerSequences.length + 1, totalCount),
    hasNewerMatch: newerSequences.length > 0,
    hasOlderMatch: findOlderSequence(sequences) !== undefined || (request.hasNextPage && !request.isFetching),
    selectNewerMatch: () => selectSequence(newerSequences.at(-1)),
    selectOlderMatch,
  };
}
