import type { LengthUnit } from '../units';

export const HANDS_FREE_METHODS = ['shake', 'timed'] as const;
export type HandsFreeMethod = (typeof HANDS_FREE_METHODS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  paceMPerMin: number;
  handsFreeMethod: HandsFreeMethod;
  shakeThresholdG: number;
  highContrast: boolean;
  theme: ThemePreference;
  lengthUnit: LengthUnit;
}

export const DEFAULT_SETTINGS: Settings = {
  paceMPerMin: 10,
  handsFreeMethod: 'shake',
  shakeThresholdG: 2.2,
  highContrast: false,
  theme: 'system',
  lengthUnit: 'm',
};

export const PACE_RANGE_M_PER_MIN = { min: 2, max: 60 };

/** From above the acceleration of walking to below the 4 g at which some accelerometers saturate. */
export const SHAKE_THRESHOLD_RANGE_G = { min: 1.6, max: 3.5 };
