import { hasErrorCode } from '@/infrastructure/api/api-error';
import { selectIsConnected, selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

/** Whether a query has no result for lack of a connection. The socket's reconnect then fetches it again. */
export function useIsAwaitingConnection({ currentData, error }: { currentData?: unknown; error?: unknown }): boolean {
  const isOffline = useAppSelector(selectIsOffline);
  const isConnected = useAppSelector(selectIsConnected);
  return currentData === undefined && (isOffline || (!isConnected && hasErrorCode(error, 'network_error')));
}
