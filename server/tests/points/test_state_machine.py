import asyncio
from datetime import timedelta

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from tests.support.api_client import read_json
from tests.support.records import find_invariant_violations, hide_framie, restore_framie
from tests.support.travel import create_framies, delete_record, get_scores, post_copy

FRAMIE_COUNT = 4
SETTINGS = settings(
    max_examples=5,
    stateful_step_count=30,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)

user_indexes = st.sampled_from([0, 0, 0, 1])
framie_indexes = st.integers(0, FRAMIE_COUNT - 1)
framie_subsets = st.lists(framie_indexes, min_size=2, unique=True)
record_indexes = st.integers(0, 7)


async def reject_server_error(response):
    assert not response.is_server_error, response.request.url


class TravelActions:
    """Each action tolerates a refusal, because the machine also picks stale records."""

    def __init__(self, resources, create_client):
        self.resources = resources
        self.create_client = create_client

    async def create_records(self):
        self.clients = [await self.create_client() for _ in range(2)]
        for client in self.clients:
            client.event_hooks["response"].append(reject_server_error)
        self.framies = await create_framies(self.clients[1], FRAMIE_COUNT)
        self.adventures = []
        for index in range(FRAMIE_COUNT - 1):
            await self.match_framie(0, index)
        await self.create_adventure(0, [0, 1], is_started=True)

    async def find_record(self, user, url, index, **params):
        items = (await self.clients[user].get_json(url, **params))["items"]
        # Ids are random, so the order of a replayed example comes from the fake clock.
        items.sort(key=lambda item: (item["createdAt"], item.get("framieTitle")))
        return items[index % len(items)] if items else None

    async def match_framie(self, user, index):
        await self.clients[user].post_match(self.framies[index])

    async def create_adventure(self, user, indexes, is_started):
        client = self.clients[user]
        response = await client.post_adventure([self.framies[index] for index in indexes])
        if response.is_success:
            url = f"/adventures/{response.json()['id']}"
            self.adventures.append(
                read_json(await client.patch(url, json={"visibility": "public"}))
            )
            if is_started:
                await client.post(f"{url}/start")

    async def copy_and_start_adventure(self, user, index):
        response = await post_copy(
            self.clients[user], self.adventures[index % len(self.adventures)]
        )
        if response.is_success:
            await self.clients[user].post(f"/adventures/{response.json()['id']}/start")

    async def delete_own_record(self, user, resource, index):
        if record := await self.find_record(user, f"/{resource}", index):
            await delete_record(self.clients[user], resource, record)

    async def publish_collection(self, user, indexes):
        matches = [await self.find_record(user, "/matches", index) for index in indexes]
        if matches[0]:
            await self.clients[user].post_collection(
                {match["id"]: match for match in matches}.values()
            )

    async def set_framie_status(self, index, status):
        framie, creator = self.framies[index], self.clients[1]
        if (await creator.get(f"/framies/{framie['id']}")).is_error:
            return
        if status == "deleted":
            await delete_record(creator, "framies", framie)
        elif status == "hidden":
            await hide_framie(self.resources, framie)
        else:
            await restore_framie(self.resources, framie)

    async def redo_match(self, user, index):
        client = self.clients[user]
        if match := await self.find_record(user, "/matches", index):
            impact = (await client.get_json(f"/matches/{match['id']}"))["deletionImpact"]
            points_week, points_total = await get_scores(client)
            await delete_record(client, "matches", match)
            assert await client.get_points_total() == points_total - impact["points"]
            await client.post_match({**match, "id": match["framieId"]})
            assert (await client.get_json("/me"))["pointsWeek"] <= points_week
            assert await client.get_points_total() <= points_total

    async def redo_adventure(self, user, index):
        client = self.clients[user]
        if adventure := await self.find_record(user, "/adventures", index, status="completed"):
            stops = (await client.get_json(f"/adventures/{adventure['id']}"))["stops"]
            points_total = await client.get_points_total()
            await delete_record(client, "adventures", adventure)
            framies = [{"id": stop["framieId"]} for stop in stops if stop["isAvailable"]]
            if (response := await client.post_adventure(framies)).is_success:
                await client.post(f"/adventures/{response.json()['id']}/start")
            assert await client.get_points_total() <= points_total

    async def redo_collection(self, user, index):
        client = self.clients[user]
        if match := await self.find_record(user, "/matches", index):
            collection = await client.create_collection([match])
            points_total = await client.get_points_total()
            await delete_record(client, "collections", collection)
            await client.create_collection([match])
            assert await client.get_points_total() <= points_total


class TravelMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous, and sends actions to the test's loop."""

    def __init__(self, loop, actions):
        super().__init__()
        self.loop = loop
        self.actions = actions

    def run_action(self, coroutine):
        self.actions.resources.clock.advance_time(timedelta(milliseconds=1))
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize()
    def create_records(self):
        self.run_action(self.actions.create_records())

    @rule(user=user_indexes, index=framie_indexes)
    def match_or_replace(self, user, index):
        self.run_action(self.actions.match_framie(user, index))

    @rule(user=user_indexes, indexes=framie_subsets, is_started=st.booleans())
    def create_adventure(self, user, indexes, is_started):
        self.run_action(self.actions.create_adventure(user, indexes, is_started))

    @rule(user=user_indexes, index=record_indexes)
    def copy_and_start_adventure(self, user, index):
        self.run_action(self.actions.copy_and_start_adventure(user, index))

    @rule(
        user=user_indexes, resource=st.sampled_from(["matches", "adventures"]), index=record_indexes
    )
    def delete_own_record(self, user, resource, index):
        self.run_action(self.actions.delete_own_record(user, resource, index))

    @rule(user=user_indexes, indexes=framie_subsets)
    def publish_collection(self, user, indexes):
        self.run_action(self.actions.publish_collection(user, indexes))

    @rule(index=framie_indexes, status=st.sampled_from(["hidden", "visible", "deleted"]))
    def set_framie_status(self, index, status):
        self.run_action(self.actions.set_framie_status(index, status))

    @rule(user=user_indexes, index=record_indexes)
    def redo_match(self, user, index):
        self.run_action(self.actions.redo_match(user, index))

    @rule(user=user_indexes, index=record_indexes)
    def redo_adventure(self, user, index):
        self.run_action(self.actions.redo_adventure(user, index))

    @rule(user=user_indexes, index=record_indexes)
    def redo_collection(self, user, index):
        self.run_action(self.actions.redo_collection(user, index))

    @rule()
    def advance_one_week(self):
        self.actions.resources.clock.advance_time(timedelta(days=7))

    @invariant()
    def check_counters(self):
        assert self.run_action(find_invariant_violations(self.actions.resources.engine)) == []


async def test_any_sequence_keeps_counters_exact_and_redo_earns_nothing(resources, create_client):
    loop = asyncio.get_running_loop()

    def create_machine():
        return TravelMachine(loop, TravelActions(resources, create_client))

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
