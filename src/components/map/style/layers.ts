import type {
  DataDrivenPropertyValueSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { interpolateZoom, matchGeometry } from './expressions';

/** The font stacks in assets/map/glyphs. */
export const MAP_FONTS = {
  regular: ['Noto Sans Regular'],
  medium: ['Noto Sans Medium'],
  italic: ['Noto Sans Italic'],
};

/** Selects features from one layer of the Protomaps v4 schema. */
interface LayerOptions {
  name: string;
  sourceLayer: string;
  filter?: ExpressionSpecification;
  minzoom?: number;
  maxzoom?: number;
}

interface FillOptions extends LayerOptions {
  color: string;
  paint?: FillLayerSpecification['paint'];
}

interface LineOptions extends LayerOptions {
  color: string;
  width: DataDrivenPropertyValueSpecification<number>;
  paint?: LineLayerSpecification['paint'];
}

interface LabelOptions extends LayerOptions {
  color: DataDrivenPropertyValueSpecification<string>;
  haloColor: string;
  layout: SymbolLayerSpecification['layout'];
}

function createBaseLayer(source: string, { name, sourceLayer, ...rest }: LayerOptions) {
  return { id: `${source}-${name}`, source, 'source-layer': sourceLayer, ...rest };
}

export function createFillLayer(
  source: string,
  { color, paint, filter, ...options }: FillOptions,
): FillLayerSpecification {
  const isPolygon = matchGeometry('Polygon');
  return {
    ...createBaseLayer(source, options),
    type: 'fill',
    filter: filter ? ['all', isPolygon, filter] : isPolygon,
    paint: { 'fill-color': color, ...paint },
  };
}

export function createLineLayer(
  source: string,
  { color, width, paint, ...options }: LineOptions,
): LineLayerSpecification {
  return {
    ...createBaseLayer(source, options),
    type: 'line',
    layout: { 'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, ...paint },
  };
}

export function createLabelLayer(
  source: string,
  { color, haloColor, layout, ...options }: LabelOptions,
): SymbolLayerSpecification {
  return {
    ...createBaseLayer(source, options),
    type: 'symbol',
    layout: {
      'text-field': ['coalesce', ['get', 'name:en'], ['get', 'name']],
      'text-font': MAP_FONTS.regular,
      'text-max-width': 7,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.3 },
  };
}

export const LOCALITY_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-sort-key': ['-', 20, ['get', 'population_rank']],
  'text-padding': 3,
  'text-size': interpolateZoom(
    [3, 10.5],
    [6, ['step', ['get', 'population_rank'], 10.5, 10, 12, 12, 14]],
    [11, ['step', ['get', 'population_rank'], 13, 10, 15, 12, 17]],
  ),
};
