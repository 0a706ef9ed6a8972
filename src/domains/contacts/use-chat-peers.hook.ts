import { useEffect, useMemo } from 'react';

import { useListChatsInfiniteQuery } from '@/domains/chats/chats.service';
import type { User } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';

/** The other members of the user's direct chats, most recent first. */
export function useChatPeers({ loadsAllPages }: { loadsAllPages: boolean }) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useListChatsInfiniteQuery({});
  const canLoadMore = hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (loadsAllPages && canLoadMore) void fetchNextPage();
  }, [loadsAllPages, canLoadMore, fetchNextPage]);

  const peers = useMemo<User[]>(
    () => flattenPages(data).flatMap(({ peer }) => (peer && !peer.isDeleted ? [peer] : [])),
    [data],
  );

  return {
    peers,
    isLoading: isFetching && (data === undefined || loadsAllPages),
    loadMore: () => void (canLoadMore && fetchNextPage()),
  };
}
