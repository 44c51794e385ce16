import { useEffect } from 'react';

import { computeDistanceM, type Position } from '../lib/geo';
import { startLocationTracking, useLocationStore } from '../location/locationStore';
import type { LocationErrorCode, LocationFix } from '../services/location';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';
import { type Permission, usePermission } from './usePermission';

export function hasLocationAccess(status: Permission['status']): boolean {
  return status === 'granted' || status === 'approximate';
}

/**
 * Runs the GPS while the calling screen is active and has permission, and returns that permission.
 * Call it once per screen: a new fix does not re-render the caller.
 */
export function useLocationTracking(): Permission {
  const { location } = useServices();
  const permission = usePermission('location');
  const isScreenActive = useIsScreenActive();
  const { status } = permission;

  useEffect(() => {
    if (hasLocationAccess(status)) {
      return isScreenActive ? startLocationTracking(location) : undefined;
    }
    if (status !== undefined) {
      useLocationStore.setState({ fix: null });
    }
    return undefined;
  }, [isScreenActive, location, status]);

  return permission;
}

/** Re-renders on every fix, so call it in the smallest component that needs it. */
export function useLocationFix(): LocationFix | null {
  return useLocationStore((state) => state.fix);
}

export function useLocationError(): LocationErrorCode | null {
  return useLocationStore((state) => state.errorCode);
}

/** Whole metres, for display only. Null without a fix or a `position`. */
export function useDistanceTo(position: Position | null | undefined): number | null {
  return useLocationStore(({ fix }) =>
    fix && position ? Math.round(computeDistanceM(fix, position)) : null,
  );
}
