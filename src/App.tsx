import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from './context/DataProvider';
import { ServicesContext } from './context/ServicesContext';
import { SurveyCacheProvider } from './context/SurveyCacheContext';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootNavigationRef } from './navigation/types';
import { LaunchGate } from './screens/LaunchGate';
import type { Services } from './services';

interface AppProps {
  services: Services;
  /** Lets a host without Android's Back button navigate back. */
  navigationRef?: RootNavigationRef;
}

export function App({ services, navigationRef }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <DataProvider>
            <ThemeProvider>
              <LaunchGate>
                <SurveyCacheProvider>
                  <RootNavigator navigationRef={navigationRef} />
                </SurveyCacheProvider>
              </LaunchGate>
            </ThemeProvider>
          </DataProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
