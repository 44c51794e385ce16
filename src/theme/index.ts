export { avatarColors, type ColorName, confettiColors, medalColors } from './colors';
export { createStyles } from './createStyles';
export { timings } from './motion';
export { type ColorScheme, type Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { durationsMs, radii, sizes, spacing, type TextVariant } from './tokens';
