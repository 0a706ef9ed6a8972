import { deleteAccountSlices, deleteOfflineCache, readAccountSlices, readOfflineCache } from './account-storage';
import { selectCurrentUserId, sessionEnded, sessionStarted, signOutStarted } from './session.slice';
import { api } from '../api/api';
import type { SessionTokens } from '../api/generated/schema';
import { restoreOfflineEntries } from '../api/offline-cache';
import type { AppThunk } from '../store/store.types';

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
    await Promise.all([deleteOfflineCache(device.storage), device.files.clear()]);
    if (userId) await deleteAccountSlices(device.storage, userId, { except: ['drafts', 'outbox'] });
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens }) => {
    const userId = await tokens.load();
    await dispatch(userId ? openAccount(userId) : closeAccount());
  };
}

export function startSession(sessionTokens: SessionTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokens }) => {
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
