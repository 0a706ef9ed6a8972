// Apart from `render-app`, so that a test of the store does not load and transform the UI libraries.
import { usersApi } from '@/domains/users/users.service';
import { restoreSession, startSession } from '@/infrastructure/session/session.thunks';
import { createAppStore } from '@/store';

import { API_URL } from './fake-api';
import { createFakeDevice } from './fake-device';

export function createUser(overrides = {}) {
  return { id: 'maya', displayName: 'Maya Okafor', company: '', avatarUrl: null, isDeleted: false, ...overrides };
}

export const CURRENT_USER = createUser({
  id: 'ana',
  displayName: 'Ana Solís',
  email: 'ana@example.com',
  language: 'en',
  timeZone: 'UTC',
});

export async function createSignedInApp({ device = createFakeDevice(), user = CURRENT_USER } = {}) {
  const { store, services } = createAppStore({ apiUrl: API_URL, device });
  await store.dispatch(startSession({ userId: user.id, accessToken: 'access', refreshToken: 'refresh' }));
  await store.dispatch(usersApi.util.upsertQueryData('getCurrentUser', undefined, user));
  return { store, services, device };
}

/** Lets the running app write its cache, and resolves to the store of a new app on the same device. */
export async function restartApp(device) {
  await jest.advanceTimersByTimeAsync(1000);
  const { store } = createAppStore({ apiUrl: API_URL, device });
  await store.dispatch(restoreSession());
  return store;
}
