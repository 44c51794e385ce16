from fastapi import Response
from gpxpy.gpx import GPX, GPXRoute, GPXRoutePoint, GPXWaypoint

from framewalk.adventures.schemas import AdventureDetail, OwnStop, PublicStop


class GpxResponse(Response):
    media_type = "application/gpx+xml"


def build_adventure_gpx(adventure: AdventureDetail) -> str:
    """Each stop is both a waypoint and a route point, because many apps import only one kind."""
    gpx = GPX()
    gpx.creator = "Framewalk"
    gpx.name = adventure.title
    route = GPXRoute(name=adventure.title)
    gpx.routes.append(route)
    for stop in filter(_is_available, adventure.stops):
        gpx.waypoints.append(
            GPXWaypoint(stop.lat, stop.lng, name=stop.title, description=stop.place_label)
        )
        route.points.append(GPXRoutePoint(stop.lat, stop.lng, name=stop.title))
    return gpx.to_xml()


def _is_available(stop: PublicStop) -> bool:
    return not isinstance(stop, OwnStop) or stop.is_available
