import { useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapHandle } from '../../services/map';

const CAMERA_ANIMATION_MS = 450;

/** Moves a map's camera. A move requested before the map mounts replaces its initial camera. */
export function useMapCamera() {
  const mapViewRef = useRef<MapHandle>(null);
  const [requestedCamera, setRequestedCamera] = useState<MapCamera | null>(null);
  const isMotionReduced = useReducedMotion();

  const moveCamera = useCallback(
    (camera: MapCamera, { isAnimated = true } = {}) => {
      if (!mapViewRef.current) {
        setRequestedCamera(camera);
        return;
      }
      const durationMs = isAnimated && !isMotionReduced ? CAMERA_ANIMATION_MS : 0;
      mapViewRef.current.moveCamera(camera, { durationMs });
    },
    [isMotionReduced],
  );

  return { mapViewRef, requestedCamera, moveCamera };
}
