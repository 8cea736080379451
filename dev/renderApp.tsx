import { createNavigationContainerRef } from '@react-navigation/native';
import type { Root } from 'react-dom/client';
import { App } from '../src/App';
import type { RootStackParamList } from '../src/navigation/types';
import type { Services } from '../src/services';
import { APP_STARTED_EVENT } from './previewWindow';
import { createSampleCaveMap } from './sample/sampleCave';
import { applySeed, hasBeenSeeded } from './seed';
import { createCameraService } from './services/camera';
import { createFeedback } from './services/feedback';
import { BrowserFileStore } from './services/fileStore';
import { createImageService } from './services/images';
import { createKeyValueStore } from './services/keyValueStore';
import { createMotionSensors } from './services/motionSensors';
import { createSystemService } from './services/system';
import { Simulator } from './simulator/Simulator';

/** A browser follows a tap with a click, which would land on a sheet that the tap has just opened. */
function suppressClickAfterMapTap(event: TouchEvent): void {
  if (event.cancelable && (event.target as Element).closest('[data-testid="map"]')) {
    event.preventDefault();
  }
}

/** The browser's counterpart of index.js: builds the stand-ins and hands them to the app. */
export async function renderApp(root: Root): Promise<void> {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const simulator = new Simulator(() => {
    if (navigationRef.isReady() && navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  });
  const fileStore = await BrowserFileStore.open(simulator);
  const services: Services = {
    keyValueStore: createKeyValueStore(simulator),
    fileStore,
    images: createImageService(simulator, fileStore),
    camera: createCameraService(simulator, fileStore),
    motionSensors: createMotionSensors(simulator),
    feedback: createFeedback(simulator),
    system: createSystemService(simulator),
  };

  const seed = await window.parent.takePendingSeed?.();
  if (seed || !hasBeenSeeded()) {
    simulator.resetConditions();
    await applySeed(
      seed ?? { caveMaps: [createSampleCaveMap()] },
      services.keyValueStore,
      fileStore,
    );
  }

  document.addEventListener('touchend', suppressClickAfterMapTap, { passive: false });
  root.render(<App services={services} navigationRef={navigationRef} />);
  window.keyValueStore = services.keyValueStore;
  window.simulator = simulator;
  window.parent.dispatchEvent(new Event(APP_STARTED_EVENT));
}
