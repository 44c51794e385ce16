import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '../preferences/preferencesStore';
import { type ColorScheme, type Theme, themes } from './theme';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** Overrides the user's preference for this subtree, as the camera does. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps) {
  const preference = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredScheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme ?? preferredScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
