export { avatarColors, type ColorName, type Colors, confettiColors, medalColors } from './colors';
export { createStyles } from './createStyles';
export { timings } from './motion';
export { type ColorScheme, type Theme, themes } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { durationsMs, fonts, radii, sizes, spacing, type TextVariant } from './tokens';
