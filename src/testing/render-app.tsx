import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { AppProviders } from '@/app-providers';
import { usersApi } from '@/domains/users/users.service';
import { startSession } from '@/infrastructure/session/session.thunks';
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

const Stack = createNativeStackNavigator();

/** Renders a screen, or any component, inside the app's providers and a navigator. */
export function renderScreen(Screen, { store, services }, params = undefined) {
  return render(
    <AppProviders store={store} services={services}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test" component={Screen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
}
