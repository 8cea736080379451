import { FakeCameraService } from './FakeCameraService';
import { FakeFeedback } from './FakeFeedback';
import { FakeFileStore } from './FakeFileStore';
import { FakeImageService } from './FakeImageService';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMotionSensors } from './FakeMotionSensors';
import { FakeSystemService } from './FakeSystemService';

export function createFakeServices() {
  const fileStore = new FakeFileStore();
  const images = new FakeImageService(fileStore);
  return {
    keyValueStore: new FakeKeyValueStore(),
    fileStore,
    images,
    camera: new FakeCameraService(images),
    motionSensors: new FakeMotionSensors(),
    feedback: new FakeFeedback(),
    system: new FakeSystemService(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
