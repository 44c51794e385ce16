from framewalk.schemas import ResponseModel


class PlaceLabelResult(ResponseModel):
    place_label: str | None
    country_code: str | None


class Place(ResponseModel):
    name: str
    region: str | None
    country: str
    country_code: str
    lat: float
    lng: float


class PlaceList(ResponseModel):
    items: list[Place]
