"""Requests generated from the OpenAPI document, valid and invalid, never cause a 5xx."""

import asyncio
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from framewalk.users.models import Role
from tests.support.servers import TIMEOUT_S, serve_app

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

QUICK_SETTINGS = hypothesis_settings(
    max_examples=12,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
async def caller(create_client):
    return await create_client("alice", role=Role.MODERATOR)


@pytest.fixture
async def existing_values(caller, other_client):
    """Values by parameter or field name. A random id would stop most requests at a 404."""
    framie = await caller.create_framie()
    other_framie = await other_client.create_framie()
    match = await caller.create_match(framie)
    adventure = await caller.create_adventure([framie, other_framie])
    collection = await caller.create_collection([match])
    return {
        "adventure_id": adventure["id"],
        "adventureId": adventure["id"],
        "avatarPath": match["photoPath"],
        "bbox": "7,43,8,44",
        "collection_id": collection["id"],
        "coverPath": match["photoPath"],
        "framie_id": framie["id"],
        "framieId": framie["id"],
        "framieIds": [framie["id"]],
        "match_id": match["id"],
        "matchIds": [match["id"]],
        "path": match["photoPath"],
        "photoPath": match["photoPath"],
        "share_slug": collection["shareSlug"],
        "takenLat": framie["lat"],
        "takenLng": framie["lng"],
        "target_id": other_framie["id"],
        "targetId": other_framie["id"],
        "targetType": "framie",
        "user_id": other_client.user_id,
    }


def insert_existing_values(case, existing_values):
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: existing_values[name] for name in values.keys() & existing_values})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_cause_no_server_error(app, caller, existing_values, operation):
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @QUICK_SETTINGS
    @given(case=cases, uses_existing_values=st.sampled_from([True, True, False]))
    def check_requests(base_url, case, uses_existing_values):
        if uses_existing_values:
            insert_existing_values(case, existing_values)
        case.call_and_validate(
            base_url=base_url,
            headers={"Authorization": f"Bearer {caller.token}"},
            checks=[not_a_server_error],
            timeout=TIMEOUT_S,
        )

    async with serve_app(app, lifespan="off") as base_url:
        await asyncio.to_thread(check_requests, base_url)
