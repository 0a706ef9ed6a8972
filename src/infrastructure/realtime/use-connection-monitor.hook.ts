import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { connectionChanged } from './connection.slice';
import { useAppServices } from '../app-services';
import { useAppDispatch } from '../store/store.hooks';

/** Mirrors the phone's network and foreground state into the store. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useAppServices();

  useEffect(() => {
    // The socket shows whether the server is reachable, so NetInfo's own probe stays off.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      dispatch(connectionChanged({ hasNetwork: isConnected !== false }));
    });
  }, [apiUrl, dispatch]);

  useEffect(() => {
    function handleAppState(appState: AppStateStatus) {
      dispatch(connectionChanged({ isForeground: appState !== 'background' }));
    }

    // iOS launches the app in the background when an upload finishes there.
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [dispatch]);
}
