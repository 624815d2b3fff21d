import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { useServices } from '../services';
import { createPaperTheme } from './libraryThemes';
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
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isReducedMotion),
    [theme, isReducedMotion]
  );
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
