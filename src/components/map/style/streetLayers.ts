import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import {
  interpolateZoom,
  IS_ABOVE_GROUND,
  IS_SERVICE_ROAD,
  matchKind,
  matchKindDetail,
  type ZoomStop,
} from './expressions';
import {
  createFillLayer,
  createLabelLayer,
  createLineLayer,
  LOCALITY_LAYOUT,
  MAP_FONTS,
} from './layers';
import type { MapPalette } from './palettes';

interface RoadClass {
  name: string;
  filter: ExpressionSpecification;
  widths: ZoomStop<number>[];
}

const ROAD_CASING_WIDTH = 1.2;

const ROAD_CLASSES: RoadClass[] = [
  {
    name: 'service-road',
    filter: ['all', IS_ABOVE_GROUND, IS_SERVICE_ROAD],
    widths: [
      [14, 0.8],
      [18, 7],
    ],
  },
  {
    name: 'minor-road',
    filter: ['all', IS_ABOVE_GROUND, matchKind('minor_road'), ['!', IS_SERVICE_ROAD]],
    widths: [
      [12, 0.5],
      [15, 3],
      [18, 14],
    ],
  },
  {
    name: 'major-road',
    filter: ['all', IS_ABOVE_GROUND, matchKind('major_road', 'highway')],
    widths: [
      [10, 0.8],
      [15, 4.6],
      [18, 19],
    ],
  },
];

const GREEN_KINDS = [
  'cemetery',
  'forest',
  'garden',
  'golf_course',
  'grass',
  'park',
  'pitch',
  'playground',
  'scrub',
  'wood',
  'zoo',
];
const SIGHT_KINDS = [
  'attraction',
  'beach',
  'fort',
  'garden',
  'marina',
  'marketplace',
  'museum',
  'park',
  'place_of_worship',
  'stadium',
  'station',
  'theatre',
  'zoo',
];

function createRoadLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const casingLayers = ROAD_CLASSES.map(({ name, filter, widths }) =>
    createLineLayer(source, {
      name: `${name}-casing`,
      sourceLayer: 'roads',
      filter,
      minzoom: 13,
      color: palette.roadCasing,
      width: interpolateZoom(
        ...widths.map(([zoom, width]): ZoomStop => [zoom, width + ROAD_CASING_WIDTH]),
      ),
    }),
  );
  const surfaceLayers = ROAD_CLASSES.map(({ name, filter, widths }) =>
    createLineLayer(source, {
      name,
      sourceLayer: 'roads',
      filter,
      color: palette.road,
      width: interpolateZoom(...widths),
    }),
  );
  return [
    createLineLayer(source, {
      name: 'path',
      sourceLayer: 'roads',
      filter: [
        'all',
        IS_ABOVE_GROUND,
        matchKind('path'),
        ['!', matchKindDetail('sidewalk', 'crossing', 'pier', 'pedestrian')],
      ],
      minzoom: 14,
      color: palette.road,
      width: interpolateZoom([14, 0.4], [18, 2.2]),
      paint: { 'line-opacity': 0.75 },
    }),
    createLineLayer(source, {
      name: 'rail',
      sourceLayer: 'roads',
      filter: ['all', IS_ABOVE_GROUND, matchKind('rail')],
      color: palette.border,
      width: 0.6,
    }),
    ...casingLayers,
    ...surfaceLayers,
  ];
}

export function createStreetGroundLayers(
  source: string,
  palette: MapPalette,
): LayerSpecification[] {
  return [
    createFillLayer(source, { name: 'earth', sourceLayer: 'earth', color: palette.land }),
    createFillLayer(source, {
      name: 'plaza',
      sourceLayer: 'landuse',
      filter: matchKind('pedestrian'),
      color: palette.plaza,
    }),
    createFillLayer(source, {
      name: 'park',
      sourceLayer: 'landuse',
      filter: matchKind(...GREEN_KINDS),
      color: palette.park,
    }),
    createFillLayer(source, {
      name: 'beach',
      sourceLayer: 'landuse',
      filter: matchKind('beach'),
      color: palette.sand,
    }),
    createFillLayer(source, { name: 'water', sourceLayer: 'water', color: palette.water }),
    createFillLayer(source, {
      name: 'pier',
      sourceLayer: 'landuse',
      filter: matchKind('pier'),
      color: palette.land,
    }),
    createLineLayer(source, {
      name: 'jetty',
      sourceLayer: 'roads',
      filter: matchKindDetail('pier'),
      color: palette.land,
      width: interpolateZoom([14, 0.8], [18, 6]),
    }),
    createFillLayer(source, {
      name: 'building',
      sourceLayer: 'buildings',
      filter: matchKind('building'),
      minzoom: 13,
      color: palette.building,
      paint: { 'fill-outline-color': palette.buildingOutline },
    }),
    ...createRoadLayers(source, palette),
    createLineLayer(source, {
      name: 'country-border',
      sourceLayer: 'boundaries',
      filter: matchKind('country'),
      color: palette.border,
      width: 1,
      paint: { 'line-dasharray': [3, 2] },
    }),
  ];
}

export function createStreetLabelLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    createLabelLayer(source, {
      name: 'road-label',
      sourceLayer: 'roads',
      filter: [
        'all',
        IS_ABOVE_GROUND,
        ['any', matchKind('major_road', 'minor_road', 'highway'), IS_SERVICE_ROAD],
      ],
      minzoom: 14,
      color: palette.label,
      haloColor: palette.road,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-size': interpolateZoom([14, 9.5], [18, 13]),
        'text-max-angle': 35,
      },
    }),
    createLabelLayer(source, {
      name: 'neighbourhood-label',
      sourceLayer: 'places',
      filter: matchKind('neighbourhood', 'macrohood'),
      minzoom: 13,
      maxzoom: 17,
      color: palette.label,
      haloColor: palette.land,
      layout: {
        'text-font': MAP_FONTS.medium,
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-max-width': 9,
      },
    }),
    createLabelLayer(source, {
      name: 'sight-label',
      sourceLayer: 'pois',
      filter: ['all', ['>=', ['zoom'], ['get', 'min_zoom']], matchKind(...SIGHT_KINDS)],
      minzoom: 14.5,
      color: [
        'match',
        ['get', 'kind'],
        ['park', 'garden', 'zoo'],
        palette.parkLabel,
        'marina',
        palette.waterLabel,
        palette.strongLabel,
      ],
      haloColor: palette.land,
      layout: {
        'symbol-sort-key': ['get', 'min_zoom'],
        'text-font': MAP_FONTS.italic,
        'text-size': 10.5,
        'text-padding': 4,
      },
    }),
    createLabelLayer(source, {
      name: 'city-label',
      sourceLayer: 'places',
      filter: matchKind('locality'),
      minzoom: 13,
      maxzoom: 14,
      color: palette.strongLabel,
      haloColor: palette.land,
      layout: { ...LOCALITY_LAYOUT, 'text-font': MAP_FONTS.medium },
    }),
  ];
}
