import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, sizes, useTheme } from '../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'text',
  strokeWidth = sizes.iconStroke,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
