import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, timings } from '../theme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%` as const, timings.slow),
  }));
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={[styles.track, style]}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, slideStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => (
        <PressableScale
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={option.value === value ? 'primaryText' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
}));
