import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { AppProviders } from '@/app-providers';

export * from './signed-in-app';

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
