import type { ComponentProps } from 'react';

import { RouteMap, type RouteStop } from '../../../components/map';
import { useLocationFix } from '../../../hooks/useLocation';

/** A `RouteMap` with the user's position. A new fix re-renders only this component. */
export function LiveRouteMap(props: ComponentProps<typeof RouteMap<RouteStop>>) {
  return <RouteMap {...props} userPosition={useLocationFix()} />;
}
