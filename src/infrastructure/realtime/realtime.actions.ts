import { createAction, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ServerEvent } from '../api/generated/schema';

type EventType = ServerEvent['type'];

/** Dispatched on every connect. Events from before it may have been missed. */
export const socketConnected = createAction('realtime/socketConnected');
export const serverEventReceived = createAction<ServerEvent>('realtime/serverEventReceived');

/** Returns a listener's `matcher` for the server events of the given types. Used inline, it loses its type. */
export function matchServerEvent<Type extends EventType>(...eventTypes: Type[]) {
  return (action: UnknownAction): action is UnknownAction & PayloadAction<Extract<ServerEvent, { type: Type }>> =>
    serverEventReceived.match(action) && (eventTypes as EventType[]).includes(action.payload.type);
}
