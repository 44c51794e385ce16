import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, useTheme } from '../theme';

interface EdgeScrimProps {
  edge: 'top' | 'bottom';
  height: number;
  color: ColorName;
  opacity?: number;
}

/** A gradient over its parent's `edge`: `color` at the edge, transparent at `height`. */
export function EdgeScrim({ edge, height, color, opacity = 1 }: EdgeScrimProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View style={[styles.scrim, styles[edge], { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={y1} x2={0} y2={y2}>
            <Stop offset="0.4" stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
