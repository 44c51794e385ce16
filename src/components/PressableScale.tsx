import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  /** `opacity` and `transform` are animated here, so set them on a child instead. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function PressableScale({ style, ...props }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.15,
    transform: [{ scale: 1 - pressProgress.get() * 0.02 }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressProgress.set(withTiming(1, timings.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.normal))}
      style={[style, pressStyle]}
    />
  );
}
