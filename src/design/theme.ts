import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  createStyles: (colors: Colors) => Styles & Parameters<typeof StyleSheet.create>[0]
): () => Readonly<Styles> {
  const styleSheets = {
    dark: StyleSheet.create<Styles>(createStyles(palettes.dark)),
    light: StyleSheet.create<Styles>(createStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
