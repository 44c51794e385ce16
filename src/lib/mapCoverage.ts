import type { StreetTiles } from '../api/generated';
import type { MapRegion } from '../services/map';
import type { Bounds } from './geo';
import { containsPosition } from './mapBounds';

/** Where assets/map/monaco.pmtiles has streets. Its header gives the wider extent of its tiles. */
const MONACO_STREET_BOUNDS: Bounds = [7.4, 43.715, 7.45, 43.76];

/** The bundled world map draws no roads or borders from this zoom on. */
export const WORLD_DETAIL_MAX_ZOOM = 11;

export function isMissingStreetDetail(
  { center, zoom }: Pick<MapRegion, 'center' | 'zoom'>,
  streetTiles: Pick<StreetTiles, 'bounds'> | null,
): boolean {
  const hasServerTiles = streetTiles !== null && containsPosition(streetTiles.bounds, center);
  const hasBundledTiles = containsPosition(MONACO_STREET_BOUNDS, center);
  return zoom >= WORLD_DETAIL_MAX_ZOOM && !hasServerTiles && !hasBundledTiles;
}
