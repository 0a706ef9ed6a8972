import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/app-providers';
import type { AppEnvironment } from '@/infrastructure/app-services';
import { restorePreferences } from '@/infrastructure/preferences/preferences.slice';
import { useConnectionMonitor } from '@/infrastructure/realtime/use-connection-monitor.hook';
import { selectIsSessionRestored } from '@/infrastructure/session/session.slice';
import { restoreSession } from '@/infrastructure/session/session.thunks';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';
import { RootNavigator } from '@/navigation/root-navigator';
import { createAppStore } from '@/store';
import { FONT_FILES } from '@/styles/fonts';

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
function StartupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = useAppSelector(selectIsSessionRestored) && (areFontsLoaded || fontError !== null);
  useConnectionMonitor();

  useEffect(() => {
    void dispatch(restorePreferences()).then(() => dispatch(restoreSession()));
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}

/** `overlay` renders above the screens, inside the providers. */
export function createApp(environment: AppEnvironment, overlay?: ReactNode): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const { store, services } = createAppStore(environment);

  return function App() {
    return (
      <AppProviders store={store} services={services}>
        <StartupGate>
          <RootNavigator />
          {overlay}
        </StartupGate>
      </AppProviders>
    );
  };
}
