import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { useServices } from '../services';
import { createPaperOverrides } from './libraryThemes';
import { ReducedMotionContext, useIsReducedMotion, useSystemReducedMotion } from './motion';
import { ThemeContext, themes } from './theme';
import type { ColorScheme } from './tokens';

export type ThemePreference = 'system' | ColorScheme;

interface ThemePreferenceState {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): void;
}

const STORAGE_KEY = 'device/themePreference';

const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

/** Applies the stored theme preference. Renders nothing until it is read, so no theme flashes. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { keyValueStore } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isReducedMotion = useSystemReducedMotion();
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    keyValueStore.getItem(STORAGE_KEY).then(
      stored => setPreference(stored === 'light' || stored === 'dark' ? stored : 'system'),
      () => setPreference('system')
    );
  }, [keyValueStore]);

  // The system's own surfaces follow this: share sheet, pickers and Android's navigation bar.
  useEffect(() => {
    if (preference !== null) {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    }
  }, [preference]);

  if (preference === null) {
    return null;
  }

  function savePreference(nextPreference: ThemePreference) {
    setPreference(nextPreference);
    void keyValueStore.setItem(STORAGE_KEY, nextPreference);
  }

  return (
    <ThemePreferenceContext value={{ preference, setPreference: savePreference }}>
      <ReducedMotionContext value={isReducedMotion}>
        <ColorSchemeProvider scheme={preference === 'system' ? systemScheme : preference}>
          {children}
        </ColorSchemeProvider>
      </ReducedMotionContext>
    </ThemePreferenceContext>
  );
}

interface ColorSchemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Sets the colours of a subtree and of the status bar, such as a viewer that is always dark. */
export function ColorSchemeProvider({ scheme, children }: ColorSchemeProviderProps) {
  const isReducedMotion = useIsReducedMotion();
  const theme = themes[scheme];
  const paperOverrides = useMemo(
    () => createPaperOverrides(theme, isReducedMotion),
    [theme, isReducedMotion]
  );
  const paperTheme = usePaperTheme(paperOverrides);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useThemePreference(): ThemePreferenceState {
  const state = useContext(ThemePreferenceContext);
  if (!state) {
    throw new Error('useThemePreference must be called inside a ThemeProvider');
  }
  return state;
}
