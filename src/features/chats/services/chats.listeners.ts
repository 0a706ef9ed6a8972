import { api } from '@/infrastructure/api/api';
import { matchServerEvent } from '@/infrastructure/realtime/realtime.actions';
import type { StartListening } from '@/infrastructure/store/store.types';

export function registerChatListeners(startListening: StartListening): void {
  startListening({
    matcher: matchServerEvent('message.new', 'message.deleted', 'chat.updated'),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['ChatList'])),
  });
}
