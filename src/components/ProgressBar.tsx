import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, timings } from '../theme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, max, label, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, timings.slow),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
