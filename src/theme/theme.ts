import { type Colors, darkColors, lightColors } from './colors';
import { darkShadows, fonts, radii, shadows, sizes, spacing, typography } from './tokens';

export type ColorScheme = 'light' | 'dark';

function createTheme(scheme: ColorScheme, colors: Colors) {
  return {
    scheme,
    colors,
    fonts,
    radii,
    shadows: scheme === 'dark' ? darkShadows : shadows,
    sizes,
    spacing,
    typography,
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};
