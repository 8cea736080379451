import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedStore, type StoreSeed } from '../../dev/seedStore';
import { DataProvider } from '../../src/context/DataProvider';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { createFakeServices } from '../fakes/createFakeServices';
import { flushPromises } from './renderApp';

const Stack = createNativeStackNavigator();

/** Renders one component as the only screen, inside the app's providers. */
export async function renderInScreen(element: ReactElement, seed: StoreSeed = {}) {
  const services = createFakeServices();
  await seedStore(services.keyValueStore, seed);
  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <DataProvider>
          <ThemeProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">{() => element}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </ThemeProvider>
        </DataProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await flushPromises();
}
