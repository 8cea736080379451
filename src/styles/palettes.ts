export interface Palette {
  background: string;
  surface: string;
  border: string;
  /** Outlines that identify a control, such as a text field or an unselected switch. */
  controlBorder: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  /** The accent as text or as an icon, on `background`, `surface` or `accentSoft`. */
  accentText: string;
  accentSoft: string;
  danger: string;
  onDanger: string;
  dangerText: string;
  warning: string;
  onWarning: string;
  warningText: string;
  disabled: string;
  onDisabled: string;
  escapeButton: string;
  onEscapeButton: string;
  scrim: string;
}

const dark: Palette = {
  background: '#101214',
  surface: '#1A1F23',
  border: '#2B3137',
  controlBorder: '#6B747E',
  text: '#F9FAFB',
  textSecondary: '#B4BBC3',
  accent: '#40E0D0',
  onAccent: '#062A27',
  accentText: '#40E0D0',
  accentSoft: '#183533',
  danger: '#DC143C',
  onDanger: '#FFFFFF',
  dangerText: '#FF8497',
  warning: '#F5A524',
  onWarning: '#1F1300',
  warningText: '#F5A524',
  disabled: '#2B3137',
  onDisabled: '#98A0A9',
  escapeButton: '#DC143C',
  onEscapeButton: '#FFFFFF',
  scrim: '#000000A6',
};

const light: Palette = {
  ...dark,
  background: '#FFFFFF',
  surface: '#F3F5F6',
  border: '#D3D3D3',
  controlBorder: '#828A94',
  text: '#111827',
  textSecondary: '#59616B',
  accentText: '#00706F',
  accentSoft: '#D9F3F1',
  dangerText: '#BE0F33',
  warningText: '#945500',
  disabled: '#E2E5E8',
  onDisabled: '#59616B',
  scrim: '#10121480',
};

const escape: Palette = {
  ...dark,
  background: '#24060C',
  surface: '#3D0B16',
  border: '#6B1628',
  controlBorder: '#B5566A',
  textSecondary: '#F0BFC7',
  accent: '#DC143C',
  onAccent: '#FFFFFF',
  accentText: '#FFB8C3',
  accentSoft: '#4D0E1C',
  dangerText: '#FFB8C3',
  disabled: '#3D0B16',
  onDisabled: '#BF8A94',
  escapeButton: '#FFFFFF',
  onEscapeButton: '#A30D2B',
};

const darkHighContrast: Palette = {
  background: '#000000',
  surface: '#000000',
  border: '#FFFFFF',
  controlBorder: '#FFFFFF',
  text: '#FFFFFF',
  textSecondary: '#FFFFFF',
  accent: '#5CFFEE',
  onAccent: '#000000',
  accentText: '#5CFFEE',
  accentSoft: '#00302C',
  danger: '#B00020',
  onDanger: '#FFFFFF',
  dangerText: '#FF9AA9',
  warning: '#FFC247',
  onWarning: '#000000',
  warningText: '#FFC247',
  disabled: '#1F1F1F',
  onDisabled: '#B0B0B0',
  escapeButton: '#B00020',
  onEscapeButton: '#FFFFFF',
  scrim: '#000000CC',
};

const lightHighContrast: Palette = {
  ...darkHighContrast,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  border: '#000000',
  controlBorder: '#000000',
  text: '#000000',
  textSecondary: '#000000',
  accentText: '#004A49',
  accentSoft: '#D2FBF6',
  dangerText: '#9C001C',
  warningText: '#663A00',
  disabled: '#E6E6E6',
  onDisabled: '#474747',
  scrim: '#000000A6',
};

const escapeHighContrast: Palette = {
  ...darkHighContrast,
  accent: '#B00020',
  onAccent: '#FFFFFF',
  accentText: '#FFB8C3',
  accentSoft: '#40000C',
  escapeButton: '#FFFFFF',
  onEscapeButton: '#9C001C',
};

export const PALETTES = {
  light: { normal: light, highContrast: lightHighContrast },
  dark: { normal: dark, highContrast: darkHighContrast },
  escape: { normal: escape, highContrast: escapeHighContrast },
};

export type PaletteName = keyof typeof PALETTES;
