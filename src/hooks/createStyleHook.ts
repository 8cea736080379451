import { useMemo } from 'react';
import type { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Theme } from '../styles/theme';

/** Returns a hook that evaluates `createStyles` for the current theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useStyles(): Styles {
    const theme = useTheme();
    return useMemo(() => createStyles(theme), [theme]);
  };
}
