import type { TextStyle } from 'react-native';

/** PostScript names: a custom font needs one family name per weight, and no `fontWeight`. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
};

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 36, letterSpacing: -0.96 },
  headline: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 30, letterSpacing: -0.78 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.42 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.17 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 };

export const radii = { sm: 12, md: 16, card: 22, sheet: 30, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, icon: 20, iconStroke: 1.9, tabBar: 60 };

export const durationsMs = { fast: 120, normal: 160, slow: 220 };

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(12, 24, 18, 0.06)',
  control: '0 2px 6px rgba(12, 24, 18, 0.1)',
  floating: '0 8px 24px rgba(12, 24, 18, 0.16)',
};

const DARK_OUTLINE = '0 0 0 1px rgba(255, 255, 255, 0.1)';

/** A shadow alone does not separate a control from a dark card or map. */
export const darkShadows: typeof shadows = {
  ...shadows,
  control: `${DARK_OUTLINE}, ${shadows.control}`,
  floating: `${DARK_OUTLINE}, ${shadows.floating}`,
};
