import type { Services } from '../services';
import { createCameraService } from './camera';
import { createFeedback } from './feedback';
import { createFileStore } from './fileStore';
import { createImageService } from './images';
import { createKeyValueStore } from './keyValueStore';
import { createMotionSensors } from './motionSensors';
import { createSystemService } from './system';

export function createDeviceServices(): Services {
  return {
    keyValueStore: createKeyValueStore(),
    fileStore: createFileStore(),
    images: createImageService(),
    camera: createCameraService(),
    motionSensors: createMotionSensors(),
    feedback: createFeedback(),
    system: createSystemService(),
  };
}
