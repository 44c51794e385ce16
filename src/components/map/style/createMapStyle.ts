import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { StreetTiles } from '../../../api/generated';
import { WORLD_DETAIL_MAX_ZOOM } from '../../../lib/mapCoverage';
import type { BundledMapSources } from '../../../services/map';
import type { ColorScheme } from '../../../theme';
import { mapPalettes } from './palettes';
import { createStreetGroundLayers, createStreetLabelLayers } from './streetLayers';
import { createWorldGroundLayers, createWorldLabelLayers } from './worldLayers';

const WORLD_SOURCE = 'world';

function createServerSource({
  tileUrl,
  bounds,
  minZoom,
  maxZoom,
}: StreetTiles): SourceSpecification {
  return {
    type: 'vector',
    tiles: [tileUrl],
    bounds,
    // The bundled world map covers lower zooms without any request.
    minzoom: Math.min(Math.max(minZoom, WORLD_DETAIL_MAX_ZOOM), maxZoom),
    maxzoom: maxZoom,
  };
}

/** Draws the world everywhere, and each set of street tiles above it where that set has data. */
export function createMapStyle(
  scheme: ColorScheme,
  bundledSources: BundledMapSources,
  streetTiles: StreetTiles | null,
): StyleSpecification {
  const palette = mapPalettes[scheme];
  const streetSources: Record<string, SourceSpecification> = {
    monaco: { type: 'vector', url: bundledSources.monacoUrl },
    ...(streetTiles && { server: createServerSource(streetTiles) }),
  };
  const streetSourceIds = Object.keys(streetSources);
  return {
    version: 8,
    glyphs: bundledSources.glyphsUrl,
    sources: { [WORLD_SOURCE]: { type: 'vector', url: bundledSources.worldUrl }, ...streetSources },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': palette.water } },
      ...createWorldGroundLayers(WORLD_SOURCE, palette),
      ...streetSourceIds.flatMap((source) => createStreetGroundLayers(source, palette)),
      ...createWorldLabelLayers(WORLD_SOURCE, palette),
      ...streetSourceIds.flatMap((source) => createStreetLabelLayers(source, palette)),
    ],
  };
}
