import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, spacing, timings } from '../theme';
import { PressableScale } from './PressableScale';
import { getTabAccessibilityProps } from './tabAccessibility';
import { Text } from './Text';

/** The average of the `label` style at the default text size. */
const CHARACTER_WIDTH = 7.8;

/** The largest font scale at which each of `labels` fits its segment on one line. */
function computeMaxFontScale(labels: string[], trackWidth: number): number {
  const labelWidth = trackWidth / labels.length - 2 * spacing.xs;
  const characterCount = Math.max(...labels.map((label) => label.length));
  // One spare character allows for wide letters.
  return Math.max(1, labelWidth / ((characterCount + 1) * CHARACTER_WIDTH));
}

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
  const [trackWidth, setTrackWidth] = useState(0);
  const maxFontScale = computeMaxFontScale(
    options.map(({ label }) => label),
    trackWidth,
  );
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%` as const, timings.slow),
  }));
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, slideStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, index) => (
        <PressableScale
          key={option.value}
          {...getTabAccessibilityProps({
            index,
            tabCount: options.length,
            isSelected: index === selectedIndex,
          })}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={option.value === value ? 'primaryText' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={maxFontScale}
          >
            {option.label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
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
