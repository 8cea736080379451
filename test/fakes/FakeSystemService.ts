import type { SystemService } from '../../src/services/system';

export class FakeSystemService implements SystemService {
  wakeLockCount = 0;
  openAppSettingsCount = 0;
  private isForeground = true;
  private foregroundListeners = new Set<(isInForeground: boolean) => void>();
  private backHandlers = new Set<() => boolean>();

  acquireWakeLock() {
    this.wakeLockCount++;
    return () => {
      this.wakeLockCount--;
    };
  }

  isInForeground() {
    return this.isForeground;
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void) {
    this.foregroundListeners.add(listener);
    return () => {
      this.foregroundListeners.delete(listener);
    };
  }

  subscribeToBackButton(handler: () => boolean) {
    this.backHandlers.add(handler);
    return () => {
      this.backHandlers.delete(handler);
    };
  }

  async openAppSettings() {
    this.openAppSettingsCount++;
  }

  setForeground(isInForeground: boolean) {
    this.isForeground = isInForeground;
    this.foregroundListeners.forEach(listener => listener(isInForeground));
  }

  /** Returns true if a handler consumed the press. */
  dispatchBackPress() {
    return [...this.backHandlers].reverse().some(handler => handler());
  }
}
