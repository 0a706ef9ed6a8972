import { skipToken } from '@reduxjs/toolkit/query';

import type { QueryResult } from '@/components/query-state/query-state';
import type { Client } from '@/infrastructure/api/generated/schema';

import { useEnsureClientForParticipantQuery, useGetClientQuery } from '../services/clients.service';

/** Loads a client by its ID, or by the user whom it is linked to. A user without a client gets one. */
export function useClient({ clientId, userId }: { clientId?: string; userId?: string }): QueryResult<Client> {
  const participantQuery = useEnsureClientForParticipantQuery(userId ?? skipToken);
  const resolvedClientId = clientId ?? participantQuery.currentData?.id;
  const clientQuery = useGetClientQuery(resolvedClientId ?? skipToken);
  return resolvedClientId ? clientQuery : participantQuery;
}
