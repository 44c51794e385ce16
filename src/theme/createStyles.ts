import { StyleSheet } from 'react-native';

import { type Theme, themes } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook that selects the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
