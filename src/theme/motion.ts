import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { durationsMs } from './tokens';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation when reduced motion is on. */
export const timings = {
  fast: { duration: durationsMs.fast, easing },
  normal: { duration: durationsMs.normal, easing },
  slow: { duration: durationsMs.slow, easing },
} satisfies Record<string, WithTimingConfig>;
