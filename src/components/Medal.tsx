import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import type { MedalCode } from '../api/generated';
import { createStyles, medalColors, sizes, useTheme } from '../theme';
import type { IconComponent } from './Icon';

const MEDAL_ICONS: Record<MedalCode, IconComponent> = {
  first_match: Camera,
  explorer_10: Compass,
  explorer_50: Mountain,
  album_complete: BookOpen,
  creator_10: MapPin,
  globetrotter_5: Globe,
};

const LOBE_COUNT = 12;
const VERTEX_COUNT = LOBE_COUNT * 10;

/** A circle with a sinusoidal edge, in a 100 × 100 view box centred on the origin. */
const ROSETTE_POINTS = Array.from({ length: VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / VERTEX_COUNT;
  const radius = 47 + 3 * Math.cos(LOBE_COUNT * angle);
  return `${(radius * Math.cos(angle)).toFixed(2)},${(radius * Math.sin(angle)).toFixed(2)}`;
}).join(' ');

interface MedalProps {
  code: MedalCode;
  size?: number;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: show `common:medals.<code>.name` beside it. */
export function Medal({ code, size = 56, isLocked = false, style }: MedalProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const Glyph = MEDAL_ICONS[code];
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={medalColors.highlight} />
            <Stop offset="1" stopColor={medalColors.shade} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={ROSETTE_POINTS}
          fill={isLocked ? colors.surfaceMuted : `url(#${gradientId})`}
        />
        <Circle
          r={34}
          fill={isLocked ? colors.surface : medalColors.face}
          stroke={isLocked ? colors.border : medalColors.ring}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Glyph
          size={size * 0.38}
          color={isLocked ? colors.textSecondary : medalColors.icon}
          strokeWidth={sizes.iconStroke}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  center: { alignItems: 'center', justifyContent: 'center' },
}));
