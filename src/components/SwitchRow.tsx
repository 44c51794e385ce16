import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, timings } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'isDisabled' | 'style'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so a screen reader stops on it once. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, timings.normal) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[styles.track, value && styles.trackOn, rowProps.isDisabled && styles.disabled]}
        >
          <Animated.View style={[styles.thumb, slideStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPhoto,
    boxShadow: shadows.control,
  },
}));
