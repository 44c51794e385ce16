import socket

import pytest
from uvicorn.config import STARTUP_FAILURE

from dev.__main__ import DEV_JWT_SECRET, create_dev_settings, prepare_dev_data
from framewalk.main import create_production_app


@pytest.mark.parametrize("secret", ["", "4kq9-Zx27-uV0b", "changeme" * 5, DEV_JWT_SECRET])
def test_production_refuses_a_weak_secret(monkeypatch, capsys, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit) as exit_info:
        create_production_app()

    assert exit_info.value.code == STARTUP_FAILURE
    assert "JWT_SECRET" in capsys.readouterr().err


async def test_dev_server_reports_an_unreachable_database_in_one_line(monkeypatch):
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        _, port = unlistened_socket.getsockname()
        monkeypatch.setenv("DATABASE_URL", f"postgresql://maya:secret@127.0.0.1:{port}/framewalk")

        with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL at .*\Z") as exit_info:
            await prepare_dev_data(create_dev_settings(port=8000), seed=False, reset=False)

    assert "secret" not in str(exit_info.value)
