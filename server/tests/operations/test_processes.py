"""The production entry point, in two real processes on one database."""

import asyncio
import json
import os
import socket
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import func, insert, select

from dev.databases import build_sibling_url, drop_database, prepare_database
from framewalk.auth.models import MagicLink
from framewalk.database import create_engine
from framewalk.rate_limits.service import PASSWORD_ATTEMPTS
from framewalk.scheduler import JOB_TRIGGERS
from framewalk.settings import DatabaseSettings
from tests.support.accounts import PASSWORD, post_sign_in, post_sign_up
from tests.support.api_client import ApiClient, read_json
from tests.support.environment import build_production_environment
from tests.support.servers import (
    TIMEOUT_S,
    receive_kinds_until,
    subscribe_to_events,
    wait_for_close_code,
    wait_until,
)

SERVER_DIRECTORY = Path(__file__).parents[2]
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "--factory"]


@dataclass
class ApiProcess:
    url: str
    log_path: Path

    def create_client(self):
        return ApiClient(base_url=self.url, timeout=TIMEOUT_S, trust_env=False)

    def read_log(self):
        complete_lines = self.log_path.read_text().split("\n")[:-1]
        return [json.loads(line) for line in complete_lines]


@asynccontextmanager
async def start_process(environment, log_path):
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *UVICORN_COMMAND,
            "framewalk.main:create_production_app",
            f"--fd={listener.fileno()}",
            pass_fds=[listener.fileno()],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        )
        try:
            yield ApiProcess(f"http://127.0.0.1:{listener.getsockname()[1]}", log_path)
        finally:
            process.terminate()
            await process.wait()


@pytest.fixture(scope="module")
async def process_database_url(database_url):
    """A database of its own, which the processes' jobs cannot share with other tests."""
    url = build_sibling_url(database_url, "processes")
    await prepare_database(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="module")
async def process_engine(process_database_url):
    engine = create_engine(DatabaseSettings(database_url=process_database_url))
    async with engine.begin() as connection:
        await connection.execute(
            insert(MagicLink).values(token_hash="expired", email="", expires_at=func.now())
        )
    yield engine
    await engine.dispose()


@pytest.fixture(scope="module")
async def processes(process_engine, process_database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("processes")
    environment = build_production_environment(process_database_url, directory / "media")
    async with (
        start_process(environment, directory / "first.log") as first_process,
        start_process(environment, directory / "second.log") as second_process,
    ):
        yield first_process, second_process


@pytest.fixture
async def clients(processes):
    """One new user's client for each process."""
    async with processes[0].create_client() as first, processes[1].create_client() as second:
        result = read_json(await post_sign_up(first, email=f"{uuid4().hex}@example.com"))
        for client in (first, second):
            client.sign_in(user_id=result["user"]["id"], token=result["token"])
        yield first, second


async def test_event_reaches_a_socket_of_the_other_process(processes, clients):
    async with subscribe_to_events(processes[1].url, clients[1].token) as live_socket:
        await clients[0].create_framie()

        assert await receive_kinds_until(live_socket, "points_changed")


async def test_sign_out_closes_a_socket_of_the_other_process(processes, clients):
    async with subscribe_to_events(processes[1].url, clients[1].token) as live_socket:
        await clients[0].post("/auth/logout")

        assert await wait_for_close_code(live_socket) == 4401


async def test_rate_limit_is_shared(clients):
    email = f"{uuid4().hex}@example.com"

    responses = await asyncio.gather(
        *(post_sign_in(client, email=email) for client in clients * PASSWORD_ATTEMPTS.max_attempts)
    )

    status_codes = [response.status_code for response in responses]
    assert status_codes.count(401) == status_codes.count(429) == PASSWORD_ATTEMPTS.max_attempts


async def test_jobs_run_without_errors(processes, process_engine):
    def read_records():
        return [record for process in processes for record in process.read_log()]

    async def has_every_job_completed():
        job_names = {record.get("job") for record in read_records()}
        return job_names >= {job.__name__ for job in JOB_TRIGGERS}

    await wait_until(has_every_job_completed)

    assert [record for record in read_records() if record["level"] == "error"] == []
    async with process_engine.connect() as connection:
        assert await connection.scalar(select(MagicLink.token_hash)) is None


async def wait_for_log_record(process, response):
    def find_records():
        request_id = response.headers["X-Request-ID"]
        return [record for record in process.read_log() if record.get("request_id") == request_id]

    async def is_logged():
        return find_records()

    await wait_until(is_logged)
    return find_records()[0]


async def test_log_names_the_request_id_operation_and_status(processes, clients):
    response = await clients[0].get("/me")

    record = await wait_for_log_record(processes[0], response)

    assert (record["operation"], record["status"]) == ("get_current_user", 200)


async def test_log_holds_no_token_email_or_coordinate(processes, clients):
    client = clients[0]
    await client.get("/auth/magic", params={"token": "magic-secret"})
    await client.get("/places/label", params={"lat": 43.738412, "lng": 7.424613})
    await wait_for_log_record(processes[0], await post_sign_in(client))

    log_text = processes[0].log_path.read_text()

    secrets = [client.token, "magic-secret", "@example.com", PASSWORD, "43.738412", "7.424613"]
    assert [secret for secret in secrets if secret in log_text] == []
