import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { PaletteName } from '../styles/palettes';
import { createTheme, type Theme } from '../styles/theme';
import { createRequiredContext } from './createRequiredContext';
import { useSettings } from './SettingsContext';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

interface ThemeProviderProps {
  /** Overrides the theme setting for this subtree. The high-contrast setting still applies. */
  paletteName?: PaletteName;
  children: ReactNode;
}

export function ThemeProvider({ paletteName, children }: ThemeProviderProps): ReactElement {
  const { settings } = useSettings();
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const resolvedPaletteName =
    paletteName ?? (settings.theme === 'system' ? systemPaletteName : settings.theme);
  const theme = useMemo(
    () => createTheme(resolvedPaletteName, settings.highContrast),
    [resolvedPaletteName, settings.highContrast],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
