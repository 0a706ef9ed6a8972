import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SocketStatus } from './realtime-client';

interface ConnectionState {
  hasNetwork: boolean;
  isForeground: boolean;
  socketStatus: SocketStatus;
}

const initialState: ConnectionState = { hasNetwork: true, isForeground: true, socketStatus: 'stopped' };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (state, { payload }: PayloadAction<Partial<ConnectionState>>) => ({ ...state, ...payload }),
  },
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsOffline: (state) => !state.hasNetwork || state.socketStatus === 'unreachable',
    selectIsConnected: (state) => state.socketStatus === 'connected',
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectHasNetwork, selectIsOffline, selectIsConnected, selectIsForeground } = connectionSlice.selectors;
