import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../services/ServicesContext';
import { timings } from '../../../theme';

/** Lets the camera screen slide away first. */
const DROP_DELAY_MS = 350;

/** A style that drops a photo into its slot, with a haptic tap, when the user first sees it there. */
export function useDropAnimation(hasPhoto: boolean) {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const hadPhoto = useRef(hasPhoto);
  const progress = useSharedValue(hasPhoto ? 1 : 0);

  useEffect(() => {
    if (!hasPhoto) {
      hadPhoto.current = false;
      progress.set(0);
    } else if (isFocused && !hadPhoto.current) {
      hadPhoto.current = true;
      const playTap = () => haptics.playFeedback('tap');
      const drop = withTiming(1, timings.slow, () => scheduleOnRN(playTap));
      progress.set(withDelay(DROP_DELAY_MS, drop));
    }
  }, [haptics, hasPhoto, isFocused, progress]);

  return useAnimatedStyle(() => {
    const remaining = 1 - progress.get();
    return {
      opacity: progress.get(),
      transform: [
        { translateY: -24 * remaining },
        { scale: 1 + 0.5 * remaining },
        { rotate: `${-10 * remaining}deg` },
      ],
    };
  });
}
