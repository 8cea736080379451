import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { seedStore, type StoreSeed } from '../../dev/seedStore';
import { App } from '../../src/App';
import type { RootStackParamList } from '../../src/navigation/types';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs pending promise callbacks, and the renders that they cause. Works with fake timers. */
export async function flushPromises() {
  await act(async () => {});
}

/** Presses the control whose accessibility label is `label`, on the focused screen. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushPromises();
}

export function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function launchApp(services: FakeServices) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} navigationRef={navigationRef} />
    </SafeAreaProvider>,
  );
  await flushPromises();

  return {
    services,
    navigationRef,

    getScreenName: () => navigationRef.getCurrentRoute()?.name,

    /** Presses Android's Back. */
    async pressBackButton() {
      await act(async () => {
        if (!services.system.dispatchBackPress() && navigationRef.canGoBack()) {
          navigationRef.goBack();
        }
      });
    },

    /** Kills the app and launches it again. Only what the services hold survives. */
    async relaunchApp() {
      unmount();
      return launchApp(services);
    },
  };
}

/** Launches the whole app on fake services, with `seed` already in storage. */
export async function renderApp(seed: StoreSeed = {}, services = createFakeServices()) {
  await seedStore(services.keyValueStore, seed);
  for (const { cave } of seed.caveMaps ?? []) {
    const image = { width: cave.imageWidth, height: cave.imageHeight };
    for (const relativePath of [cave.imageUri, cave.thumbnailUri]) {
      if (!services.fileStore.documents.has(relativePath)) {
        services.fileStore.documents.set(relativePath, image);
      }
    }
  }
  return launchApp(services);
}
