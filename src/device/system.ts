import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';
import { createId } from '../lib/createId';
import type { Unsubscribe } from '../services/subscription';
import type { SystemService } from '../services/system';

/** iOS reports `inactive` under a system prompt or Control Centre, while timers and sensors run. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

/** Android rejects both calls while the app has no activity. */
function acquireWakeLock(): Unsubscribe {
  const tag = createId();
  activateKeepAwakeAsync(tag).catch(error => console.warn('Could not acquire wake lock', error));
  return () => {
    deactivateKeepAwake(tag).catch(error => console.warn('Could not release wake lock', error));
  };
}

export function createSystemService(): SystemService {
  return {
    acquireWakeLock,
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribeToForeground: listener => {
      const subscription = AppState.addEventListener('change', state =>
        listener(isForegroundState(state)),
      );
      return () => subscription.remove();
    },
    subscribeToBackButton: handler => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
