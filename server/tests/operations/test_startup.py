import re
import socket

import pytest
from sqlalchemy import make_url
from uvicorn.config import STARTUP_FAILURE

from dev.__main__ import DEV_JWT_SECRET, create_dev_settings, prepare_dev_data
from framewalk.database import create_engine
from framewalk.main import create_production_app
from framewalk.settings import DatabaseSettings
from tests.support.records import execute_sql


@pytest.mark.parametrize("secret", ["", "4kq9-Zx27-uV0b", "changeme" * 5, DEV_JWT_SECRET])
def test_production_refuses_a_weak_secret(monkeypatch, capsys, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit) as exit_info:
        create_production_app()

    assert exit_info.value.code == STARTUP_FAILURE
    assert "JWT_SECRET" in capsys.readouterr().err


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost/framewalk"),
        ("DATABASE_URL", "postgresql://localhost:port/framewalk"),
        ("PUBLIC_URL", "framewalk.example.com"),
        ("S3_ENDPOINT_URL", "s3.example.com"),
    ],
)
def test_production_names_a_malformed_url(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        create_production_app()

    assert re.search(f"^{name}: (?!Field required)", capsys.readouterr().err, re.MULTILINE)


async def test_database_url_takes_libpq_options(database_url):
    url = make_url(database_url).update_query_dict({"application_name": "framewalk_api"})
    engine = create_engine(DatabaseSettings(database_url=url.render_as_string(hide_password=False)))

    rows = await execute_sql(engine, "SHOW application_name")
    await engine.dispose()

    assert rows == [("framewalk_api",)]


async def test_dev_server_reports_an_unreachable_database_in_one_line(monkeypatch):
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        _, port = unlistened_socket.getsockname()
        monkeypatch.setenv("DATABASE_URL", f"postgresql://maya:secret@127.0.0.1:{port}/framewalk")

        with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL at .*\Z") as exit_info:
            await prepare_dev_data(create_dev_settings(port=8000), seed=False, reset=False)

    assert "secret" not in str(exit_info.value)
