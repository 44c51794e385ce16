"""The ZIP archive of a user's photos, records and logbook."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from stat import S_IFREG

from anyio import from_thread
from gpxpy.gpx import GPX, GPXWaypoint
from pydantic_core import to_json
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from framewalk.account.export_records import Record, fetch_records
from framewalk.account.profile import fetch_current_user
from framewalk.account.schemas import CurrentUser
from framewalk.auth.sessions import Caller
from framewalk.media.images import ImageSize
from framewalk.media.storage import MediaStorage, build_file_key
from framewalk.notifications.preferences import fetch_preferences
from framewalk.notifications.schemas import NotificationPreferences
from framewalk.transaction import Transaction

CHUNK_BYTES = 256 * 1024
FILE_MODE = S_IFREG | 0o644


@dataclass(frozen=True)
class ExportData:
    user: CurrentUser
    preferences: NotificationPreferences
    records: dict[str, list[Record]]
    created_at: datetime


async def fetch_export_data(transaction: Transaction, caller: Caller) -> ExportData:
    return ExportData(
        user=await fetch_current_user(transaction, caller),
        preferences=await fetch_preferences(transaction.session, caller.id),
        records=await fetch_records(transaction.session, caller.id),
        created_at=transaction.now,
    )


def stream_export(data: ExportData, media_storage: MediaStorage) -> Iterator[bytes]:
    """Holds one photo in memory at a time. Iterate it in an AnyIO thread, as Starlette does.

    async_stream_zip would block a thread of the event loop's default executor while the storage
    waits for another, so that several concurrent exports could deadlock.
    """
    yield from stream_zip(_generate_members(data, media_storage), chunk_size=CHUNK_BYTES)


def _generate_members(data: ExportData, media_storage: MediaStorage) -> Iterator[MemberFile]:
    def build_member(name: str, content: bytes, *, compression_level: int = 6) -> MemberFile:
        method = ZIP_AUTO(len(content), level=compression_level)
        return name, data.created_at, FILE_MODE, method, [content]

    documents = {"account": data.user, "notification-preferences": data.preferences, **data.records}
    for name, document in documents.items():
        yield build_member(f"{name}.json", to_json(document, indent=2, by_alias=True))
    yield build_member("logbook.gpx", _build_logbook_gpx(data.records["matches"]).encode())
    for path in _list_photo_paths(data):
        content = from_thread.run(media_storage.read_file, build_file_key(path, ImageSize.FULL))
        # None when the user deleted the photo during the download.
        if content is not None:
            yield build_member(_build_photo_name(path), content, compression_level=0)


def _list_photo_paths(data: ExportData) -> list[str]:
    paths = [
        data.user.avatar_path,
        *(framie["coverPath"] for framie in data.records["framies"]),
        *(match["photoPath"] for match in data.records["matches"]),
    ]
    return sorted(set(filter(None, paths)))


def _build_photo_name(path: str) -> str:
    return f"photos/{path}"


def _build_logbook_gpx(matches: list[Record]) -> str:
    gpx = GPX()
    gpx.creator = "Framewalk"
    gpx.name = "Framewalk logbook"
    for match in matches:
        waypoint = GPXWaypoint(
            match["takenLat"],
            match["takenLng"],
            time=match["takenAt"],
            name=match["title"],
            description=match["placeLabel"],
        )
        # gpxpy leaves this attribute unannotated.
        waypoint.link = _build_photo_name(match["photoPath"])  # type: ignore[assignment]
        gpx.waypoints.append(waypoint)
    return gpx.to_xml()
