import { createAction, createSlice } from '@reduxjs/toolkit';

interface SessionState {
  isRestored: boolean;
  userId: string | null;
}

/** `storedSlices` replaces the state of the account's slices. */
export const sessionStarted = createAction<{ userId: string; storedSlices: object }>('session/started');
/** Precedes the deletion of the account's slices. */
export const signOutStarted = createAction('session/signOutStarted');
/** Resets the account's slices. */
export const sessionEnded = createAction('session/ended');

const initialState: SessionState = { isRestored: false, userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ isRestored: true, userId: payload.userId }))
      .addCase(sessionEnded, () => ({ isRestored: true, userId: null }));
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectCurrentUserId: (state) => state.userId,
  },
});

export const { selectIsSessionRestored, selectCurrentUserId } = sessionSlice.selectors;

/** Whether one session was open both before and after an action. */
export function isSameSession(state: { session: SessionState }, previousState: { session: SessionState }): boolean {
  return state.session === previousState.session && state.session.userId !== null;
}
