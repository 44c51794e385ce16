import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radii } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One grey block. Put the blocks of a screen in a `SkeletonGroup`. */
export function Skeleton({ width, height = 16, radius = radii.sm, style }: SkeletonProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its children together and tells a screen reader that content is loading. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  leading?: 'thumbnail' | 'avatar';
  style?: StyleProp<ViewStyle>;
}

/** A complete skeleton for a list of `ListRow`s. */
export function SkeletonRows({ rowCount = 6, leading = 'thumbnail', style }: SkeletonRowsProps) {
  const styles = useStyles();
  const size = leading === 'avatar' ? 44 : 64;
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={size} height={size} radius={leading === 'avatar' ? size : radii.md} />
          <View style={styles.lines}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  block: { backgroundColor: colors.skeleton },
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
