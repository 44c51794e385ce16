"""What each kind of caller can read and change, for every route.

A name in braces is one of the owner's records, which `records` in test_access.py creates.
"""

from typing import NamedTuple

from tests.support.api_client import MONACO
from tests.support.images import create_jpeg


class Statuses(NamedTuple):
    anonymous: int
    other_user: int
    moderator: int
    owner: int


class AccessCase(NamedTuple):
    request_line: str
    statuses: Statuses
    json: dict | None = None
    files: dict | None = None
    changes_owner_rows: bool = False
    """Whether another caller's request changes an existing row of the owner."""


def allow_anyone(status=200):
    return Statuses(status, status, status, status)


def allow_signed_in(status=200):
    return Statuses(401, status, status, status)


def allow_owner(status=200, *, refusal=404):
    return Statuses(401, refusal, refusal, status)


def allow_moderator(status=200):
    return Statuses(401, 403, status, 403)


def allow_all_but_owner(status):
    return Statuses(401, status, status, 422)


READ_CASES = [
    AccessCase(f"GET {url}", statuses)
    for url, statuses in {
        "/health": allow_anyone(),
        "/.well-known/apple-app-site-association": allow_anyone(),
        "/.well-known/assetlinks.json": allow_anyone(),
        "/live": allow_anyone(426),
        "/auth/magic?token={magic_token}": allow_anyone(),
        "/tiles": allow_anyone(),
        "/tiles/style.json": allow_anyone(),
        "/tiles/14/8529/5974": allow_anyone(),
        "/places/label?lat=43.7&lng=7.4": allow_signed_in(),
        # The caller's own records
        "/me": allow_signed_in(),
        "/me/blocked-users": allow_signed_in(),
        "/me/export": allow_signed_in(),
        "/me/framie-quota": allow_signed_in(),
        "/me/framies": allow_signed_in(),
        "/me/points": allow_signed_in(),
        "/notifications": allow_signed_in(),
        "/notifications/preferences": allow_signed_in(),
        "/adventures": allow_signed_in(),
        "/collections": allow_signed_in(),
        "/matches": allow_signed_in(),
        "/matches/pins": allow_signed_in(),
        "/matches/summary": allow_signed_in(),
        # Media
        "/media/{public_photo}": allow_anyone(),
        "/media/{cover}": Statuses(404, 200, 200, 200),
        "/media/{hidden_cover}": Statuses(404, 404, 200, 200),
        "/media/{private_photo}": Statuses(404, 404, 404, 200),
        "/media/{unattached_photo}": Statuses(404, 404, 404, 200),
        # Framies, adventures and matches
        "/framies?bbox=7,43,8,44": allow_signed_in(),
        "/framies/duplicates?title=Hidden+framie&lat=43.7384&lng=7.4246": allow_signed_in(),
        "/framies/{framie}": allow_signed_in(),
        "/framies/{hidden_framie}": allow_owner(),
        "/adventures/{public_adventure}": allow_signed_in(),
        "/adventures/{private_adventure}": allow_owner(),
        "/adventures/{public_adventure}/gpx": allow_signed_in(),
        "/adventures/{private_adventure}/gpx": allow_owner(),
        "/matches/{public_match}": allow_owner(),
        # Collections
        "/collections/{public_collection}": allow_signed_in(),
        "/collections/{private_collection}": allow_owner(),
        "/collections/{hidden_collection}": Statuses(401, 404, 200, 200),
        "/collections/by-slug/{public_slug}": allow_signed_in(),
        "/collections/by-slug/{private_slug}": allow_owner(),
        "/collections/by-slug/{hidden_slug}": Statuses(401, 404, 200, 200),
        # Profiles, search and rankings
        "/users/{owner}": allow_signed_in(),
        "/users/{owner}/adventures": allow_signed_in(),
        "/users/{owner}/collections": allow_signed_in(),
        "/users/{owner}/existence": allow_anyone(),
        "/users/{owner}/followers": allow_signed_in(),
        "/users/{owner}/following": allow_signed_in(),
        "/search/adventures?q=adventure": allow_signed_in(),
        "/search/collections?q=collection": allow_signed_in(),
        "/search/framies?q=framie": allow_signed_in(),
        "/search/places?q=monaco": allow_signed_in(),
        "/search/users?q=alice": allow_signed_in(),
        "/rankings": allow_signed_in(),
        # Moderation
        "/moderation/hidden": allow_moderator(),
        "/moderation/queue": allow_moderator(),
        # Web pages
        "/c/{public_slug}": allow_anyone(),
        "/c/{private_slug}": allow_anyone(404),
        "/c/{hidden_slug}": allow_anyone(404),
        "/c/{public_slug}/poster.jpg": allow_anyone(),
        "/c/{private_slug}/poster.jpg": allow_anyone(404),
        "/c/{hidden_slug}/poster.jpg": allow_anyone(404),
        "/a/{private_adventure}": allow_anyone(),
        "/f/{hidden_framie}": allow_anyone(),
        "/u/{owner}": allow_anyone(),
    }.items()
]

PASSWORD = "correct horse battery"
NEW_TITLE = {"title": "Renamed"}
NEW_FRAMIE = {"id": "{new_id}", "title": "Pier", "description": "", "category": "art", **MONACO}
NEW_MATCH = {
    "id": "{new_id}",
    "framieId": "{framie}",
    "takenLat": MONACO["lat"],
    "takenLng": MONACO["lng"],
    "accuracyM": 10,
    "takenAt": "2027-01-06T11:30:00Z",
}
NEW_REPORT = {"reason": "Spam", "targetType": "collection"}

WRITE_CASES = [
    # Accounts
    AccessCase("POST /auth/signup", allow_anyone(409), {"email": "{email}", "password": PASSWORD}),
    AccessCase("POST /auth/login", allow_anyone(401), {"email": "{email}", "password": PASSWORD}),
    AccessCase("POST /auth/magic", allow_anyone(204), {"email": "{email}"}),
    AccessCase("POST /auth/magic/verify", allow_anyone(401), {"token": "{magic_token}"}),
    AccessCase("POST /auth/logout", allow_signed_in(204)),
    AccessCase("PATCH /me", allow_signed_in(), {"displayName": "Renamed"}),
    AccessCase("PATCH /me", allow_owner(), {"avatarPath": "{unattached_photo}"}),
    AccessCase("PUT /me/password", allow_signed_in(), {"newPassword": PASSWORD}),
    AccessCase("DELETE /me", allow_signed_in(204)),
    AccessCase(
        "POST /notifications/acknowledge", allow_signed_in(204), {"ids": ["{notification}"]}
    ),
    AccessCase("PATCH /notifications/preferences", allow_signed_in(), {"newFollower": False}),
    AccessCase("PUT /notifications/token", allow_signed_in(204), {"token": "{new_id}"}),
    AccessCase("POST /media", allow_signed_in(201), files={"file": ("photo.jpg", create_jpeg())}),
    # Framies
    AccessCase("POST /framies", allow_signed_in(201), NEW_FRAMIE | {"coverPath": "{caller_photo}"}),
    AccessCase("POST /framies", allow_owner(201), NEW_FRAMIE | {"coverPath": "{unattached_photo}"}),
    AccessCase("PATCH /framies/{framie}", allow_owner(refusal=403), NEW_TITLE),
    AccessCase("PATCH /framies/{hidden_framie}", allow_owner(), NEW_TITLE),
    AccessCase("DELETE /framies/{framie}", allow_owner(204, refusal=403)),
    AccessCase("DELETE /framies/{hidden_framie}", allow_owner(204)),
    # Adventures
    AccessCase(
        "POST /adventures",
        allow_signed_in(201),
        {"id": "{new_id}", "title": "Walk", "framieIds": ["{framie}"]},
    ),
    AccessCase("PATCH /adventures/{public_adventure}", allow_owner(refusal=403), NEW_TITLE),
    AccessCase("PATCH /adventures/{private_adventure}", allow_owner(), NEW_TITLE),
    AccessCase("DELETE /adventures/{public_adventure}", allow_owner(204, refusal=403)),
    AccessCase("DELETE /adventures/{private_adventure}", allow_owner(204)),
    AccessCase("POST /adventures/{public_adventure}/start", allow_owner(refusal=403)),
    AccessCase(
        "POST /adventures/{public_adventure}/stops",
        allow_owner(refusal=403),
        {"framieId": "{framie}"},
    ),
    AccessCase(
        "POST /adventures/{public_adventure}/copy", allow_signed_in(201), {"id": "{new_id}"}
    ),
    AccessCase("POST /adventures/{private_adventure}/copy", allow_owner(201), {"id": "{new_id}"}),
    # Matches
    AccessCase(
        "POST /matches",
        allow_signed_in(201),
        NEW_MATCH | {"photoPath": "{caller_photo}"},
        changes_owner_rows=True,
    ),
    AccessCase("POST /matches", allow_owner(201), NEW_MATCH | {"photoPath": "{unattached_photo}"}),
    AccessCase("DELETE /matches/{public_match}", allow_owner(204)),
    # Collections
    AccessCase("POST /collections", allow_owner(201), NEW_TITLE | {"matchIds": ["{public_match}"]}),
    AccessCase("PATCH /collections/{public_collection}", allow_owner(refusal=403), NEW_TITLE),
    AccessCase("PATCH /collections/{hidden_collection}", allow_owner(), NEW_TITLE),
    AccessCase("DELETE /collections/{public_collection}", allow_owner(204, refusal=403)),
    AccessCase("DELETE /collections/{private_collection}", allow_owner(204)),
    # Follows and blocks
    AccessCase("PUT /users/{owner}/follow", allow_all_but_owner(204), changes_owner_rows=True),
    AccessCase("DELETE /users/{owner}/follow", allow_all_but_owner(204)),
    AccessCase("PUT /users/{owner}/block", allow_all_but_owner(204)),
    AccessCase("DELETE /users/{owner}/block", allow_signed_in(204)),
    # Moderation
    AccessCase(
        "POST /reports", allow_all_but_owner(201), NEW_REPORT | {"targetId": "{public_collection}"}
    ),
    AccessCase(
        "POST /reports",
        Statuses(401, 404, 404, 404),
        NEW_REPORT | {"targetId": "{private_collection}"},
    ),
    *(
        AccessCase(f"POST /moderation/{path}", allow_moderator(204), changes_owner_rows=True)
        for path in [
            "framie/{framie}/hide",
            "framie/{hidden_framie}/restore",
            "collection/{public_collection}/hide",
            "collection/{public_collection}/dismiss",
            "collection/{hidden_collection}/restore",
        ]
    ),
]
