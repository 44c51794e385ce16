import asyncio

import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import func, select

from framewalk.auth.models import MagicLink
from framewalk.auth.smtp_mailer import SmtpMailer
from framewalk.settings import SmtpSettings
from tests.support.accounts import EMAIL
from tests.support.api_client import read_error


class RecordingSmtpServer:
    def __init__(self):
        self.envelopes = []
        self.port = 0

    async def start(self):
        loop = asyncio.get_running_loop()
        self._server = await loop.create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
async def smtp_server():
    server = RecordingSmtpServer()
    await server.start()
    yield server
    server.stop()


@pytest.fixture
def smtp_security():
    return "none"


@pytest.fixture
def mailer(smtp_server, smtp_security):
    return SmtpMailer(
        SmtpSettings(smtp_host="127.0.0.1", smtp_port=smtp_server.port, smtp_security=smtp_security)
    )


async def post_magic_link_request(client):
    return await client.post("/auth/magic", json={"email": EMAIL})


async def test_mail_reaches_the_smtp_server(anonymous_client, smtp_server):
    await post_magic_link_request(anonymous_client)

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[EMAIL]]


@pytest.mark.parametrize("smtp_security", ["starttls"])
async def test_mail_is_not_sent_when_starttls_is_unavailable(anonymous_client, smtp_server):
    response = await post_magic_link_request(anonymous_client)

    assert (response.status_code, smtp_server.envelopes) == (503, [])


async def test_smtp_outage_answers_503_and_stores_no_link(anonymous_client, smtp_server, engine):
    smtp_server.stop()

    response = await post_magic_link_request(anonymous_client)

    assert read_error(response) == (503, "service_unavailable")
    async with engine.connect() as connection:
        assert await connection.scalar(select(func.count()).select_from(MagicLink)) == 0


async def test_mail_resumes_after_an_outage(anonymous_client, smtp_server):
    smtp_server.stop()
    await post_magic_link_request(anonymous_client)
    await smtp_server.start()

    await post_magic_link_request(anonymous_client)

    assert len(smtp_server.envelopes) == 1


async def test_international_domain_needs_no_smtputf8_extension(anonymous_client, smtp_server):
    await anonymous_client.post("/auth/magic", json={"email": "maya@münchen.de"})

    recipients = [envelope.rcpt_tos for envelope in smtp_server.envelopes]
    assert recipients == [["maya@xn--mnchen-3ya.de"]]
