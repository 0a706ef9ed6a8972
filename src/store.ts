import { combineReducers, configureStore, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';

import { outboxSlice } from '@/domains/chats/outbox.slice';
import { contactMatchesSlice } from '@/domains/contacts/contact-matches.slice';
import { registerNotificationListeners } from '@/domains/notifications/notifications.listeners';
import { registerChatListeners } from '@/features/chats/services/chats.listeners';
import { draftsSlice } from '@/features/chats/services/drafts.slice';
import { uploadProgressSlice } from '@/features/chats/services/upload-progress.slice';
import { registerCrmListeners } from '@/features/crm/services/crm.listeners';
import { registerDocumentListeners } from '@/features/documents/services/documents.listeners';
import { savedSignatureSlice } from '@/features/documents/services/saved-signature.slice';
import { registerOrderListeners } from '@/features/orders/services/orders.listeners';
import { registerProfileListeners } from '@/features/profile/services/profile.listeners';
import { recentSearchesSlice } from '@/features/search/services/recent-searches.slice';
import { api } from '@/infrastructure/api/api';
import type { AppEnvironment, AppServices } from '@/infrastructure/app-services';
import { preferencesSlice, registerPreferenceListeners } from '@/infrastructure/preferences/preferences.slice';
import { registerConnectionListeners } from '@/infrastructure/realtime/connection.listeners';
import { connectionChanged, connectionSlice } from '@/infrastructure/realtime/connection.slice';
import { RealtimeClient } from '@/infrastructure/realtime/realtime-client';
import { serverEventReceived, socketConnected } from '@/infrastructure/realtime/realtime.actions';
import { registerSliceStorageListeners } from '@/infrastructure/session/account-storage';
import { registerCacheStorageListener } from '@/infrastructure/session/cache-storage';
import { sessionEnded, sessionSlice, sessionStarted } from '@/infrastructure/session/session.slice';
import { closeAccount } from '@/infrastructure/session/session.thunks';
import { TokenManager } from '@/infrastructure/session/token-manager';
import type { StartListening } from '@/infrastructure/store/store.types';

/** Client state that belongs to the signed-in account and is stored under its ID. */
const accountReducers = {
  contactMatches: contactMatchesSlice.reducer,
  drafts: draftsSlice.reducer,
  outbox: outboxSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
  savedSignature: savedSignatureSlice.reducer,
};
const ACCOUNT_SLICE_NAMES = Object.keys(accountReducers) as (keyof typeof accountReducers)[];

const combinedReducer = combineReducers({
  ...accountReducers,
  api: api.reducer,
  connection: connectionSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  uploadProgress: uploadProgressSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!sessionStarted.match(action) && !sessionEnded.match(action)) return combinedReducer(state, action);

  const emptySlices = Object.fromEntries(ACCOUNT_SLICE_NAMES.map((name) => [name, undefined]));
  return combinedReducer({ ...state, ...emptySlices, ...action.payload?.storedSlices }, action);
}

function registerListeners(startListening: StartListening): void {
  registerSliceStorageListeners(startListening, ACCOUNT_SLICE_NAMES);
  registerCacheStorageListener(startListening);
  registerPreferenceListeners(startListening);
  registerConnectionListeners(startListening);
  registerNotificationListeners(startListening);
  registerChatListeners(startListening);
  registerDocumentListeners(startListening);
  registerOrderListeners(startListening);
  registerCrmListeners(startListening);
  registerProfileListeners(startListening);
}

export function createAppStore({ apiUrl, device }: AppEnvironment) {
  const tokens = new TokenManager({
    apiUrl,
    secureStorage: device.secureStorage,
    onRevoked: (): void => void store.dispatch(closeAccount()),
  });
  const realtime = new RealtimeClient({
    url: `${apiUrl.replace(/^http/, 'ws')}/socket`,
    openSocket: device.openSocket,
    tokens,
    onEvent: (event): void => void store.dispatch(serverEventReceived(event)),
    onStatusChange: (socketStatus): void => {
      store.dispatch(connectionChanged({ socketStatus }));
      if (socketStatus === 'connected') store.dispatch(socketConnected());
    },
  });
  const services: AppServices = { apiUrl, device, tokens, realtime };

  const listeners = createListenerMiddleware({ extra: services });
  registerListeners(listeners.startListening as StartListening);
  const store = configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return { store, services };
}
