import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/i18n';
import type { AppThunk, StartListening } from '../store/store.types';

const STORAGE_KEY = 'preferences';

/** Preferences belong to the phone and outlast a sign-out. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

const initialState: Preferences = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

export function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(preferencesChanged(JSON.parse((await device.storage.getItem(STORAGE_KEY)) ?? '{}')));
  };
}

export function registerPreferenceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: async (_action, { getState, extra: { device } }) => {
      const preferences = selectPreferences(getState());
      device.setNativeTheme(preferences.theme);
      await device.storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    },
  });
}
