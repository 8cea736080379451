import { FakeFeedback } from './FakeFeedback';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMotionSensors } from './FakeMotionSensors';
import { FakeSystemService } from './FakeSystemService';

export function createFakeServices() {
  return {
    keyValueStore: new FakeKeyValueStore(),
    fileStore: new FakeFileStore(),
    motionSensors: new FakeMotionSensors(),
    feedback: new FakeFeedback(),
    system: new FakeSystemService(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
