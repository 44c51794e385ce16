import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, useTheme } from '../theme';

const FADE_HEIGHT = 32;

/** A fade from the top of the screen that keeps the status bar legible on a photo or a map. */
export function StatusBarScrim({ color, opacity }: { color: ColorName; opacity: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  return (
    <View style={[styles.scrim, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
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
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
