import { deleteAccountSlices, readAccountSlices } from './account-storage';
import { deleteOfflineCache, readOfflineCache } from './cache-storage';
import { selectCurrentUserId, sessionEnded, sessionStarted, signOutStarted } from './session.slice';
import { api } from '../api/api';
import type { SessionTokens } from '../api/generated/schema';
import { restoreOfflineEntries } from '../api/offline-cache';
import type { AppThunk } from '../store/store.types';

/** iOS keeps the keychain after an uninstall. This key, in ordinary storage, marks tokens of the current installation. */
const SESSION_MARKER_KEY = 'hasSession';

function openAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device: { storage } }) => {
    const [storedSlices, cacheEntries] = await Promise.all([
      readAccountSlices(storage, userId),
      readOfflineCache(storage, userId),
    ]);
    dispatch(api.util.resetApiState());
    dispatch(restoreOfflineEntries(cacheEntries));
    dispatch(sessionStarted({ userId, storedSlices }));
  };
}

/** Drops the account's data from the phone, except the unsent text that exists nowhere else. */
export function closeAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectCurrentUserId(getState());
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await Promise.all([
      device.storage.removeItem(SESSION_MARKER_KEY),
      deleteOfflineCache(device.storage),
      device.files.clear(),
    ]);
    if (userId) await deleteAccountSlices(device.storage, userId, { except: ['drafts', 'outbox'] });
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, tokens }) => {
    const [userId, marker] = await Promise.all([tokens.load(), device.storage.getItem(SESSION_MARKER_KEY)]);
    if (userId && marker) return dispatch(openAccount(userId));

    if (userId) await tokens.signOut();
    await dispatch(closeAccount());
  };
}

export function startSession(sessionTokens: SessionTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, tokens }) => {
    await device.storage.setItem(SESSION_MARKER_KEY, 'true');
    await tokens.save(sessionTokens);
    await dispatch(openAccount(sessionTokens.userId));
  };
}

/** Ends the session and deletes everything that the phone stores for the account. It works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, tokens }) => {
    const userId = selectCurrentUserId(getState());
    dispatch(signOutStarted());
    await tokens.signOut();
    await dispatch(closeAccount());
    if (userId) await deleteAccountSlices(device.storage, userId);
  };
}
