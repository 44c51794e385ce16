"""Plays the sample content through the API, with a clock that replays the past months."""

import asyncio
from dataclasses import replace
from datetime import UTC, datetime, time, timedelta, timezone
from typing import Any
from uuid import UUID, uuid4

from httpx import ASGITransport, AsyncClient
from sqlalchemy import update

from dev.fakes import FakeClock
from dev.seed.content import (
    ACTIVITY,
    FRAMIES,
    PHOTO_CREDITS,
    PHOTO_DIRECTORY,
    TRAVELLERS,
    SampleTrip,
)
from dev.seed.logins import LOGINS
from dev.seed.state import mark_seed_in_progress
from framewalk.account.roles import set_role
from framewalk.app import create_app
from framewalk.auth.service import create_account
from framewalk.auth.sessions import create_session_token
from framewalk.clock import compute_week_start
from framewalk.framies.models import Framie
from framewalk.media.uploads import store_photo
from framewalk.resources import Resources
from framewalk.transaction import open_transaction

HISTORY_DURATION = timedelta(weeks=44)
# Over four days, no creator exceeds the daily quota of rewarded framies.
FRAMIE_INTERVAL = timedelta(hours=2)
# About 30 m, so that each match shows a plausible distance.
CAPTURE_LAT_OFFSET = 0.00027


async def seed_database(resources: Resources) -> None:
    """Fill an empty database with the sample content."""
    async with mark_seed_in_progress(resources.engine):
        await Seeder(resources).create_content()


class Seeder:
    def __init__(self, resources: Resources) -> None:
        self.end_time = resources.clock()
        self.week_start = datetime.combine(compute_week_start(self.end_time), time(), UTC)
        self.clock = FakeClock(self.week_start - HISTORY_DURATION)
        self.resources = replace(resources, clock=self.clock)
        transport = ASGITransport(create_app(self.resources))
        self.client = AsyncClient(transport=transport, base_url="http://seed")
        self.user_ids: dict[str, UUID] = {}
        self.tokens: dict[str, str] = {}
        self.framie_ids: dict[str, str] = {}
        self.report_target_ids: dict[str, str] = {}

    async def create_content(self) -> None:
        await self.create_travellers()
        await self.create_framies()
        for trip in sorted(ACTIVITY.trips, key=lambda trip: -trip.weeks_ago):
            await self.create_trip(trip)
        self.clock.now = self.end_time
        await self.create_follows()
        await self.create_reports()

    async def create_travellers(self) -> None:
        for login in LOGINS:
            async with open_transaction(self.resources) as transaction:
                account = await create_account(
                    transaction, email=login.email, password=login.password
                )
                connection = await transaction.session.connection()
                await set_role(connection, email=login.email, role=login.role)
            self.user_ids[login.handle] = account.user.id
            self.tokens[login.handle] = account.token

            traveller = TRAVELLERS[login.handle]
            profile = {"handle": login.handle, "displayName": traveller.display_name}
            if traveller.avatar is not None:
                profile["avatarPath"] = await self.upload_photo(login.handle, traveller.avatar)
            await self.send_request(login.handle, "PATCH", "/me", profile)

    async def create_framies(self) -> None:
        cover_paths = await asyncio.gather(
            *(self.upload_photo(sample.creator, name) for name, sample in FRAMIES.items())
        )
        for (name, sample), cover_path in zip(FRAMIES.items(), cover_paths, strict=True):
            self.clock.advance_time(FRAMIE_INTERVAL)
            fields = sample.model_dump(exclude={"creator"}) | {"coverPath": cover_path}
            framie_id = await self.create_record(sample.creator, "/framies", fields)
            self.framie_ids[name] = self.report_target_ids[sample.title] = framie_id
            await self.store_cover_credit(framie_id, name)

    async def store_cover_credit(self, framie_id: str, photo_name: str) -> None:
        """The API takes no credit, because a traveller's cover is their own photo."""
        credit = PHOTO_CREDITS[f"{photo_name}.jpg"]
        text = f"{credit.author}, {credit.licence}" if credit.author else credit.licence
        async with open_transaction(self.resources) as transaction:
            await transaction.session.execute(
                update(Framie).where(Framie.id == UUID(framie_id)).values(cover_credit=text)
            )

    async def create_trip(self, trip: SampleTrip) -> None:
        handle = trip.traveller
        self.clock.now, stop_interval = self.schedule_trip(trip)
        await self.renew_session(handle)
        fields = {"title": trip.title, "framieIds": [self.framie_ids[name] for name in trip.stops]}
        adventure_id = await self.create_record(handle, "/adventures", fields)
        adventure_url = f"/adventures/{adventure_id}"
        await self.send_request(handle, "PATCH", adventure_url, {"visibility": trip.visibility})
        if trip.matched_count is None:
            return

        await self.send_request(handle, "POST", f"{adventure_url}/start")
        match_ids = await self.create_matches(trip, stop_interval)
        if trip.collection is not None:
            fields = trip.collection.model_dump() | {"matchIds": match_ids}
            if trip.matched_count == len(trip.stops):
                fields["adventureId"] = adventure_id
            collection_id = await self.create_record(handle, "/collections", fields)
            self.report_target_ids[trip.collection.title] = collection_id

    def schedule_trip(self, trip: SampleTrip) -> tuple[datetime, timedelta]:
        """Return the start time and the time between stops. No trip ends in the future."""
        if trip.weeks_ago == 0:
            return self.week_start, (self.end_time - self.week_start) / (len(trip.stops) + 1)
        local_morning = timedelta(hours=9, minutes=-trip.utc_offset_minutes)
        start_time = self.week_start - timedelta(weeks=trip.weeks_ago) + local_morning
        return start_time, timedelta(hours=25, minutes=17)

    async def create_matches(self, trip: SampleTrip, stop_interval: timedelta) -> list[str]:
        names = trip.stops[: trip.matched_count]
        photo_paths = await asyncio.gather(
            *(self.upload_photo(trip.traveller, name) for name in names)
        )
        local_timezone = timezone(timedelta(minutes=trip.utc_offset_minutes))
        match_ids = []
        for name, photo_path in zip(names, photo_paths, strict=True):
            self.clock.advance_time(stop_interval)
            fields = {
                "framieId": self.framie_ids[name],
                "photoPath": photo_path,
                "takenLat": FRAMIES[name].lat + CAPTURE_LAT_OFFSET,
                "takenLng": FRAMIES[name].lng,
                "accuracyM": 8,
                "takenAt": self.clock.now.astimezone(local_timezone).isoformat(),
            }
            match_ids.append(await self.create_record(trip.traveller, "/matches", fields))
        return match_ids

    async def create_follows(self) -> None:
        for handle, traveller in TRAVELLERS.items():
            await self.renew_session(handle)
            for followee in traveller.follows:
                await self.send_request(handle, "PUT", f"/users/{self.user_ids[followee]}/follow")

    async def create_reports(self) -> None:
        for report in ACTIVITY.reports:
            fields = {
                "targetType": report.target_type,
                "targetId": self.report_target_ids[report.target_title],
                "reason": report.reason,
            }
            await self.create_record(report.reporter, "/reports", fields)

    async def renew_session(self, handle: str) -> None:
        """The clock jumps further between trips than an unused session lasts."""
        async with open_transaction(self.resources) as transaction:
            self.tokens[handle] = await create_session_token(transaction, self.user_ids[handle])

    async def upload_photo(self, handle: str, photo_name: str) -> str:
        with (PHOTO_DIRECTORY / f"{photo_name}.jpg").open("rb") as file:
            return await store_photo(self.resources, owner_id=self.user_ids[handle], file=file)

    async def create_record(self, handle: str, url: str, fields: dict[str, Any]) -> str:
        record_id = str(uuid4())
        await self.send_request(handle, "POST", url, fields | {"id": record_id})
        return record_id

    async def send_request(self, handle: str, method: str, url: str, body: object = None) -> None:
        headers = {"Authorization": f"Bearer {self.tokens[handle]}"}
        response = await self.client.request(method, url, json=body, headers=headers)
        if not response.is_success:
            raise RuntimeError(f"{method} {url} as {handle} failed: {response.text}")
