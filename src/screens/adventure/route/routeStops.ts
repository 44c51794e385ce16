import type { OwnStop, PublicStop } from '../../../api/generated';
import type { RouteStop } from '../../../components/map';

/** The stops that count, as markers of a `RouteMap`. */
export function createRouteStops(stops: readonly (OwnStop | PublicStop)[]): RouteStop[] {
  return stops
    .filter((stop) => !('isAvailable' in stop) || stop.isAvailable)
    .map((stop) => ({
      id: stop.framieId,
      title: stop.title,
      lat: stop.lat,
      lng: stop.lng,
      isMatched: 'match' in stop && stop.match !== null,
    }));
}
