import type { SystemService } from '../../src/services/system';
import type { Simulator } from '../simulator/Simulator';

export function createSystemService(simulator: Simulator): SystemService {
  return {
    acquireWakeLock: () => simulator.acquireResource('wakeLockCount'),
    isInForeground: () => simulator.getState().isInForeground,
    subscribeToForeground(listener) {
      let wasInForeground = simulator.getState().isInForeground;
      return simulator.stateListeners.add(({ isInForeground }) => {
        if (isInForeground !== wasInForeground) {
          wasInForeground = isInForeground;
          listener(isInForeground);
        }
      });
    },
    subscribeToBackButton: handler => simulator.addBackHandler(handler),
    openAppSettings: async () => simulator.recordOutput('appSettings'),
  };
}
