import type { Settings } from '../lib/settings';
import { useDataStore, useObservable } from './DataContext';

export interface SettingsValue {
  /** The defaults until launch completes, and while the stored settings are unreadable. */
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function useSettings(): SettingsValue {
  const { settings, updateSettings } = useDataStore().settingsStore;
  return { settings: useObservable(settings), updateSettings };
}
