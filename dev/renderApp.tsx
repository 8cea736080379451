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

  root.render(<App services={services} navigationRef={navigationRef} />);
  window.keyValueStore = services.keyValueStore;
  window.simulator = simulator;
  window.parent.dispatchEvent(new Event(APP_STARTED_EVENT));
}
