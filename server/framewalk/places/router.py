import asyncio

from fastapi import APIRouter, Depends

from framewalk.auth.dependencies import require_caller
from framewalk.geo import Position
from framewalk.places.labels import find_place_label
from framewalk.places.schemas import PlaceLabelResult, PlaceList
from framewalk.places.search import find_places
from framewalk.schemas import Latitude, Longitude, SearchText
from framewalk.transaction import RequestTransaction, release_connection

router = APIRouter(tags=["places"], dependencies=[Depends(require_caller)])


@router.get("/places/label")
async def get_place_label(lat: Latitude, lng: Longitude) -> PlaceLabelResult:
    return PlaceLabelResult.model_validate(find_place_label(Position(lat, lng))._asdict())


@router.get("/search/places")
async def search_places(transaction: RequestTransaction, q: SearchText) -> PlaceList:
    """Return at most 10 towns and cities. A region or country may follow the name."""
    await release_connection(transaction)
    return PlaceList(items=await asyncio.to_thread(find_places, q))
