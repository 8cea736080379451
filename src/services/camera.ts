export interface CameraService {
  requestPermission(): Promise<'granted' | 'denied'>;
}
