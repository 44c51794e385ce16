import { useEffect, useRef, useState } from 'react';

import type { BaseMapHandle } from '../../components/map';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocationStore } from '../../location/locationStore';
import { saveViewedArea } from '../../offline/framieCache';
import type { MapCamera, MapRegion } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import {
  chooseInitialCamera,
  createFixCamera,
  type ExploreHistory,
  hasCameraMoved,
} from './cameraRules';

const WORLD_MAX_ZOOM = 3;
const FIRST_FIX_TIMEOUT_MS = 5000;

/** The camera moves by itself at most once: to the first fix, if nothing has moved it before. */
export function useExploreCamera(history: ExploreHistory, hasLocationAccess: boolean) {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const hasFix = useLocationStore(({ fix }) => fix !== null);
  const mapRef = useRef<BaseMapHandle>(null);
  const [initialCamera] = useState(() =>
    chooseInitialCamera(history, { hasLocationAccess, isOnline }),
  );
  const shouldCenterOnFix = useRef(isOnline || history.lastCamera === null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [hasFinishedLocating, setHasFinishedLocating] = useState(false);
  const isWorldView = region !== null && region.zoom <= WORLD_MAX_ZOOM;
  const isLocating = isWorldView && hasLocationAccess && !hasFinishedLocating;

  useEffect(() => {
    const { fix } = useLocationStore.getState();
    if (fix && shouldCenterOnFix.current) {
      shouldCenterOnFix.current = false;
      mapRef.current?.moveCamera(createFixCamera(fix), { isAnimated: false });
    }
  }, [hasFix]);

  useEffect(() => {
    if (!isLocating) {
      return undefined;
    }
    const timeout = setTimeout(() => setHasFinishedLocating(true), FIRST_FIX_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLocating]);

  function cancelCentering() {
    shouldCenterOnFix.current = false;
  }

  function moveCamera(camera: MapCamera) {
    cancelCentering();
    mapRef.current?.moveCamera(camera);
  }

  /** Without a fix, the camera moves when one arrives. */
  function centerOnUser() {
    const { fix } = useLocationStore.getState();
    if (fix) {
      moveCamera(createFixCamera(fix));
    } else {
      shouldCenterOnFix.current = true;
    }
  }

  function handleRegionChange(nextRegion: MapRegion) {
    // In the world view, a resize makes the map adjust its own centre and zoom.
    if (region && nextRegion.zoom > WORLD_MAX_ZOOM && hasCameraMoved(region, nextRegion)) {
      cancelCentering();
    }
    if (nextRegion.zoom > WORLD_MAX_ZOOM) {
      setHasFinishedLocating(true);
    }
    setRegion(nextRegion);
    try {
      saveViewedArea(database, nextRegion);
    } catch (error) {
      // A full disk must not stop the map.
      console.warn('Cannot store the viewed area', error);
    }
  }

  return {
    mapRef,
    initialCamera,
    region,
    /** The world view is about to be replaced, so its pins are not worth downloading. */
    isLocating,
    moveCamera,
    centerOnUser,
    cancelCentering,
    handleRegionChange,
  };
}
