import { type ReactNode, useLayoutEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '../theme';
import { blockSecondTap, recordPress } from './doubleTap';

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
export function PressableScale({ onPress, style, ...props }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.15,
    transform: [{ scale: 1 - pressProgress.get() * 0.02 }],
  }));
  const wasPressed = useRef(false);

  // A control that its own press removes uncovers another one.
  useLayoutEffect(
    () => () => {
      if (wasPressed.current) {
        blockSecondTap();
      }
    },
    [],
  );

  function handlePress(event: GestureResponderEvent) {
    wasPressed.current = true;
    recordPress();
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, timings.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.normal))}
      style={[style, pressStyle]}
    />
  );
}
