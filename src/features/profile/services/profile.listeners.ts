import { BLOCK_DEPENDENT_TAGS } from '@/domains/moderation/blocks.service';
import { api } from '@/infrastructure/api/api';
import { matchServerEvent } from '@/infrastructure/realtime/realtime.actions';
import { signOut } from '@/infrastructure/session/session.thunks';
import type { StartListening } from '@/infrastructure/store/store.types';

import { matchAccountDeletion } from './account-deletion.service';

export function registerProfileListeners(startListening: StartListening): void {
  startListening({
    matcher: matchServerEvent('block.updated'),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([...BLOCK_DEPENDENT_TAGS])),
  });

  startListening({
    matcher: matchServerEvent('export.updated'),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['DataExport'])),
  });

  // A revoked session alone would leave drafts and unsent messages on the phone.
  startListening({ matcher: matchAccountDeletion, effect: (_action, { dispatch }) => dispatch(signOut()) });
}
