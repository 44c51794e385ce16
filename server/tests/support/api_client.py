from uuid import uuid4

from httpx import AsyncClient

from tests.support.images import create_jpeg

MONACO = {"lat": 43.7384, "lng": 7.4246}


def require_success(response):
    assert response.is_success, f"{response.status_code} {response.text}"


def read_json(response):
    require_success(response)
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


class ApiClient(AsyncClient):
    """`post_*` methods return the response; the others assert success and return its JSON.

    Keyword arguments override request fields.
    """

    def sign_in(self, *, user_id, token):
        self.user_id = user_id
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"

    async def get_json(self, url, **params):
        return read_json(await self.get(url, params=params))

    async def get_points_total(self):
        return (await self.get_json("/me"))["pointsTotal"]

    async def upload_photo(self, content=None):
        files = {"file": ("photo.jpg", content or create_jpeg(), "image/jpeg")}
        return read_json(await self.post("/media", files=files))["path"]

    async def post_framie(self, **fields):
        body = {
            "id": str(uuid4()),
            "title": "Harbour steps",
            "description": "",
            "category": "landmark",
            "coverPath": fields.get("coverPath") or await self.upload_photo(),
            **MONACO,
        }
        return await self.post("/framies", json=body | fields)

    async def create_framie(self, **fields):
        return read_json(await self.post_framie(**fields))

    async def post_match(self, framie, **fields):
        body = {
            "id": str(uuid4()),
            "framieId": framie["id"],
            "photoPath": fields.get("photoPath") or await self.upload_photo(),
            "takenLat": framie["lat"],
            "takenLng": framie["lng"],
            "accuracyM": 10,
            "takenAt": "2027-01-06T11:00:00+01:00",
        }
        return await self.post("/matches", json=body | fields)

    async def create_match(self, framie, **fields):
        return read_json(await self.post_match(framie, **fields))

    async def post_adventure(self, framies, **fields):
        framie_ids = [framie["id"] for framie in framies]
        body = {"id": str(uuid4()), "title": "Harbour morning", "framieIds": framie_ids}
        return await self.post("/adventures", json=body | fields)

    async def create_adventure(self, framies, **fields):
        return read_json(await self.post_adventure(framies, **fields))

    async def create_started_adventure(self, framies, **fields):
        adventure = await self.create_adventure(framies, **fields)
        return read_json(await self.post(f"/adventures/{adventure['id']}/start"))

    async def post_collection(self, matches, **fields):
        body = {
            "id": str(uuid4()),
            "title": "Riviera light",
            "matchIds": [match["id"] for match in matches],
            "visibility": "public",
        }
        return await self.post("/collections", json=body | fields)

    async def create_collection(self, matches, **fields):
        return read_json(await self.post_collection(matches, **fields))
