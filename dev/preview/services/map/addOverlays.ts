import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapOverlay, MapViewProps } from '../../../../src/services/map';

function createOverlayLayers({ id, line, fill }: MapOverlay): LayerSpecification[] {
  const lineLayer: LayerSpecification = {
    id: `${id}-line`,
    type: 'line',
    source: id,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': line.color,
      'line-width': line.width,
      ...(line.dashArray && { 'line-dasharray': line.dashArray }),
    },
  };
  if (!fill) {
    return [lineLayer];
  }
  const fillPaint = { 'fill-color': fill.color, 'fill-opacity': fill.opacity };
  return [{ id: `${id}-fill`, type: 'fill', source: id, paint: fillPaint }, lineLayer];
}

export function addOverlays(
  mapStyle: MapViewProps['mapStyle'],
  overlays: MapOverlay[],
): StyleSpecification {
  // maplibre-gl declares its own, older copy of the style types.
  const style = mapStyle as StyleSpecification;
  const overlaySources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }]);
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(overlaySources) },
    layers: [...style.layers, ...overlays.flatMap(createOverlayLayers)],
  };
}
