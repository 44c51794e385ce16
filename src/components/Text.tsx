import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '../theme';

/** Large styles are legible already; scaling them fully would break words across lines. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.3,
  headline: 1.4,
  title: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and to `text` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors, typography } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
    />
  );
}
