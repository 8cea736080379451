import type { KeyValueStore } from '../src/services/keyValueStore';
import type { Seed } from './seed';
import type { Simulator } from './simulator/Simulator';

/** Dispatched on the parent window once the app's window has a `simulator`. */
export const APP_STARTED_EVENT = 'appstarted';

/** How the panel and the Playwright tests reach the app's window. */
declare global {
  interface Window {
    simulator: Simulator;
    keyValueStore: KeyValueStore;
    /** Called on the parent window at each launch. A seed replaces all stored data. */
    takePendingSeed?(): Promise<Seed | null>;
  }
}
