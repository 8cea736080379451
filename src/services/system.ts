import type { Unsubscribe } from './subscription';

export interface SystemService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Android's Back. The newest handler runs first, and returns true to consume the press. */
  subscribeToBackButton(handler: () => boolean): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
