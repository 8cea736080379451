import type { TextStyle } from 'react-native';
import { PALETTES, type Palette, type PaletteName } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isHighContrast: boolean;
  borderWidth: number;
}

export function createTheme(paletteName: PaletteName, isHighContrast: boolean): Theme {
  return {
    colors: PALETTES[paletteName][isHighContrast ? 'highContrast' : 'normal'],
    isDark: paletteName !== 'light',
    isHighContrast,
    borderWidth: isHighContrast ? 2 : 1,
  };
}

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADII = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Minimum touch target in dp. Navigate and Escape use `large`. */
export const TOUCH_TARGET = { regular: 48, large: 56 } as const;
export type ControlSize = keyof typeof TOUCH_TARGET;

export const PRESSED_OPACITY = 0.65;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.28)';

/** The largest system text scale that the fixed layouts accommodate. */
export const MAX_FONT_SCALE = 1.3;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  heading: 'Comfortaa-Bold',
  regular: 'AtkinsonHyperlegible-Regular',
  bold: 'AtkinsonHyperlegible-Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.heading, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.heading, fontSize: 19, lineHeight: 26 },
  heading: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.heading, fontSize: 15, lineHeight: 22 },
  figure: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
