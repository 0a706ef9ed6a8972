import type { Store } from '@reduxjs/toolkit';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastProvider } from '@/components/toast/toast-provider';
import { type AppServices, AppServicesContext } from '@/infrastructure/app-services';
import { getDeviceLanguage, i18n } from '@/infrastructure/i18n/i18n';
import { selectPreferences } from '@/infrastructure/preferences/preferences.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { themes } from '@/styles/theme';
import { ThemeContext } from '@/styles/theme.context';

function PreferencesProvider({ children }: { children: ReactNode }) {
  const { theme, language } = useAppSelector(selectPreferences);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const deviceLocales = useLocales();

  useEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  }, [language, deviceLocales]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={themes[colorScheme]}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}

interface AppProvidersProps {
  store: Store;
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ store, services, children }: AppProvidersProps) {
  return (
    <StoreProvider store={store}>
      <AppServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferencesProvider>
                <ToastProvider>{children}</ToastProvider>
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppServicesContext>
    </StoreProvider>
  );
}
