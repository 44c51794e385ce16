import type { Place } from '../../api/generated';
import { computeDistanceM, type Position } from '../../lib/geo';
import { STREET_ZOOM, WORLD_CAMERA } from '../../lib/mapCamera';
import type { ViewedArea } from '../../offline/framieCache';
import type { LocationFix } from '../../services/location';
import type { MapCamera, MapRegion } from '../../services/map';

export interface ExploreHistory {
  lastCamera: ViewedArea | null;
  lastPlace: Place | null;
}

export const TOWN_ZOOM = 12;

/** A street-level view is about 600 m wide, so a less accurate fix can lie outside it. */
const STREET_ACCURACY_M = 300;

/** A map library rounds the camera that it reports. */
const DISTANCE_TOLERANCE_M = 1;
const ZOOM_TOLERANCE = 0.01;

export function createCenteredCamera({ lat, lng }: Position, zoom = STREET_ZOOM): MapCamera {
  return { center: { lat, lng }, zoom };
}

export function createFixCamera(fix: LocationFix): MapCamera {
  return createCenteredCamera(fix, fix.accuracyM <= STREET_ACCURACY_M ? STREET_ZOOM : TOWN_ZOOM);
}

/** The view before any fix. Offline it is the last viewed area, whose framies are cached. */
export function chooseInitialCamera(
  { lastCamera, lastPlace }: ExploreHistory,
  { hasLocationAccess, isOnline }: { hasLocationAccess: boolean; isOnline: boolean },
): MapCamera {
  const placeCamera = lastPlace && createCenteredCamera(lastPlace, TOWN_ZOOM);
  if (isOnline && !hasLocationAccess) {
    return placeCamera ?? lastCamera ?? WORLD_CAMERA;
  }
  return lastCamera ?? placeCamera ?? WORLD_CAMERA;
}

/** False for a resize, which changes only the bounds. */
export function hasCameraMoved(from: MapRegion, to: MapRegion): boolean {
  return (
    computeDistanceM(from.center, to.center) > DISTANCE_TOLERANCE_M ||
    Math.abs(from.zoom - to.zoom) > ZOOM_TOLERANCE
  );
}
