import { useMemo } from 'react';

import type { Position } from '../../lib/geo';
import { createCircleGeometry, createGridGeometry } from '../../lib/mapGeometry';
import { computeMetresPerPoint } from '../../lib/mapScale';
import type { MapOverlay, MapRegion } from '../../services/map';
import { type Theme, useTheme } from '../../theme';
import { mapPalettes } from './style/palettes';

const HALO_RADIUS = 24;

/** Without streets the ground is one flat colour; a grid shows panning and distance. */
function createGridOverlay(region: MapRegion, { scheme }: Theme): MapOverlay {
  return {
    id: 'grid',
    data: createGridGeometry(region),
    line: { color: mapPalettes[scheme].grid, width: 1 },
  };
}

/** An overlay because, on Android, a marker this large would take taps from the pins near it. */
function createHaloOverlay(center: Position, zoom: number, { colors }: Theme): MapOverlay {
  return {
    id: 'user-halo',
    data: createCircleGeometry(center, HALO_RADIUS * computeMetresPerPoint({ center, zoom })),
    line: { color: colors.userPosition, width: 0 },
    fill: { color: colors.userPosition, opacity: 0.2 },
  };
}

export function useBaseOverlays(
  region: MapRegion | null,
  isDetailMissing: boolean,
  userPosition: Position | null | undefined,
): MapOverlay[] {
  const theme = useTheme();
  const lat = userPosition?.lat;
  const lng = userPosition?.lng;
  return useMemo(() => {
    const overlays: MapOverlay[] = [];
    if (region && isDetailMissing) {
      overlays.push(createGridOverlay(region, theme));
    }
    if (region && lat !== undefined && lng !== undefined) {
      overlays.push(createHaloOverlay({ lat, lng }, region.zoom, theme));
    }
    return overlays;
  }, [isDetailMissing, lat, lng, region, theme]);
}
