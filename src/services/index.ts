import type { CameraService } from './camera';
import type { Feedback } from './feedback';
import type { FileStore } from './fileStore';
import type { ImageService } from './images';
import type { KeyValueStore } from './keyValueStore';
import type { MotionSensors } from './motionSensors';
import type { SystemService } from './system';

/** Everything the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  images: ImageService;
  camera: CameraService;
  motionSensors: MotionSensors;
  feedback: Feedback;
  system: SystemService;
}
