import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { WORLD_DETAIL_MAX_ZOOM } from '../../../lib/mapCoverage';
import { interpolateZoom, matchGeometry, matchKind } from './expressions';
import {
  createFillLayer,
  createLabelLayer,
  createLineLayer,
  LOCALITY_LAYOUT,
  MAP_FONTS,
} from './layers';
import type { MapPalette } from './palettes';

const IS_MAJOR_CITY: ExpressionSpecification = [
  'any',
  ['>=', ['get', 'population_rank'], 11],
  ['has', 'capital'],
];

export function createWorldGroundLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const maxzoom = WORLD_DETAIL_MAX_ZOOM;
  return [
    createFillLayer(source, { name: 'earth', sourceLayer: 'earth', color: palette.land }),
    createFillLayer(source, {
      name: 'urban',
      sourceLayer: 'landcover',
      filter: matchKind('urban_area'),
      color: palette.urban,
      paint: { 'fill-opacity': interpolateZoom([9, 1], [maxzoom, 0]) },
    }),
    createFillLayer(source, {
      name: 'glacier',
      sourceLayer: 'landcover',
      filter: matchKind('glacier'),
      maxzoom: 9,
      color: palette.glacier,
    }),
    createLineLayer(source, {
      name: 'coast',
      sourceLayer: 'earth',
      maxzoom: 10,
      color: palette.coast,
      width: 0.6,
    }),
    createLineLayer(source, {
      name: 'river',
      sourceLayer: 'water',
      filter: matchKind('river'),
      maxzoom,
      color: palette.coast,
      width: interpolateZoom([3, 0.4], [8, 1.4]),
    }),
    createFillLayer(source, { name: 'water', sourceLayer: 'water', color: palette.water }),
    createLineLayer(source, {
      name: 'road',
      sourceLayer: 'roads',
      maxzoom,
      color: palette.road,
      width: interpolateZoom(
        [5, ['case', matchKind('highway'), 0.9, 0.4]],
        [10, ['case', matchKind('highway'), 3, 1.6]],
      ),
    }),
    createLineLayer(source, {
      name: 'region-border',
      sourceLayer: 'boundaries',
      filter: matchKind('region'),
      maxzoom,
      color: palette.border,
      width: 0.5,
      paint: { 'line-opacity': 0.6, 'line-dasharray': [4, 3] },
    }),
    createLineLayer(source, {
      name: 'country-border',
      sourceLayer: 'boundaries',
      filter: ['all', matchKind('country'), ['!', ['has', 'disputed']]],
      maxzoom,
      color: palette.border,
      width: interpolateZoom([1, 0.45], [7, 1.1]),
    }),
    createLineLayer(source, {
      name: 'disputed-border',
      sourceLayer: 'boundaries',
      filter: ['has', 'disputed'],
      maxzoom,
      color: palette.border,
      width: 0.6,
      paint: { 'line-dasharray': [3, 3] },
    }),
  ];
}

export function createWorldLabelLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    createLabelLayer(source, {
      name: 'water-label',
      sourceLayer: 'water',
      filter: ['all', matchGeometry('Point'), ['has', 'name']],
      maxzoom: 10,
      color: palette.waterLabel,
      haloColor: palette.water,
      layout: {
        'text-font': MAP_FONTS.italic,
        'text-size': ['case', matchKind('ocean'), 12, 10.5],
        'text-letter-spacing': 0.06,
        'text-max-width': 5,
      },
    }),
    createLabelLayer(source, {
      name: 'town-label',
      sourceLayer: 'places',
      filter: ['all', matchKind('locality'), ['!', IS_MAJOR_CITY]],
      maxzoom: 13,
      color: palette.label,
      haloColor: palette.land,
      layout: LOCALITY_LAYOUT,
    }),
    createLabelLayer(source, {
      name: 'city-label',
      sourceLayer: 'places',
      filter: ['all', matchKind('locality'), IS_MAJOR_CITY],
      maxzoom: 13,
      color: palette.strongLabel,
      haloColor: palette.land,
      layout: { ...LOCALITY_LAYOUT, 'text-font': MAP_FONTS.medium },
    }),
    createLabelLayer(source, {
      name: 'country-label',
      sourceLayer: 'places',
      filter: matchKind('country'),
      maxzoom: 6.5,
      color: palette.label,
      haloColor: palette.land,
      layout: {
        'symbol-sort-key': ['-', 0, ['get', 'population']],
        'text-font': MAP_FONTS.medium,
        'text-size': interpolateZoom([1, 9], [6, 12]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-padding': 4,
      },
    }),
  ];
}
