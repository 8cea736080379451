import type { ComponentType, Ref } from 'react';
import type { PickedFile } from './images';

export interface CameraHandle {
  /** Valid once `onReady` has been called. */
  capturePhoto(): Promise<PickedFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onReady(): void;
  /** Called when the phone has no back camera, or cannot start it. */
  onError(): void;
}

export interface CameraService {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** The viewfinder. Fills its parent, and shows the whole of what a photo will hold. */
  CameraView: ComponentType<CameraViewProps>;
}
