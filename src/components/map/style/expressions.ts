import type { ExpressionSpecification as Expression } from '@maplibre/maplibre-gl-style-spec';

export type ZoomStop<Value = number | Expression> = [zoom: number, value: Value];

export function interpolateZoom(...stops: ZoomStop[]): Expression {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat(1)] as Expression;
}

export function matchKind(...kinds: string[]): Expression {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export function matchKindDetail(...kindDetails: string[]): Expression {
  return ['match', ['get', 'kind_detail'], kindDetails, true, false];
}

export function matchGeometry(type: 'Point' | 'Polygon'): Expression {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

export const IS_ABOVE_GROUND: Expression = ['!', ['has', 'is_tunnel']];
export const IS_SERVICE_ROAD = matchKindDetail('service', 'pedestrian');
