import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import { useGetCurrentUserQuery } from '@/domains/users/users.service';
import { ProfileSetupScreen } from '@/features/auth/screens/profile-setup.screen';
import { SignInCodeScreen } from '@/features/auth/screens/sign-in-code.screen';
import { SignInScreen } from '@/features/auth/screens/sign-in.screen';
import { selectCurrentUserId } from '@/infrastructure/session/session.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createNavigationTheme } from './navigation-theme';
import type { RouteParams } from './route-params';
import { SIGNED_IN_ROUTES } from './signed-in-routes';
import { TabNavigator } from './tab-navigator';
import { useDeepLinks } from './use-deep-links.hook';

const Stack = createNativeStackNavigator<RouteParams>();
const SCREEN_OPTIONS = { headerShown: false };

function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

function SignedInNavigator() {
  const query = useGetCurrentUserQuery();

  if (!query.currentData) {
    return (
      <Screen>
        <QueryState query={query} skeleton="rows">
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {query.currentData.displayName === '' ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {SIGNED_IN_ROUTES.map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const userId = useAppSelector(selectCurrentUserId);
  const theme = useThemedStyles(createNavigationTheme);
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [areTabsMounted, setAreTabsMounted] = useState(false);
  useDeepLinks(navigationRef, areTabsMounted);

  function handleStateChange() {
    setAreTabsMounted(navigationRef.getRootState()?.routeNames.includes('Tabs') ?? false);
  }

  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      {userId ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
