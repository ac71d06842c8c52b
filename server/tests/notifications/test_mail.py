import asyncio
import socket

import pytest
from aiosmtpd.smtp import SMTP

from dev.mail_catcher import MailCatcher
from dropline.notifications.mail import SEND_MAIL_JOB, queue_mail
from dropline.notifications.models import AlertKind, OutgoingMail
from dropline.notifications.service import Alert
from tests.support.database import count_rows


class RefusingHandler:
    def __init__(self, reply):
        self.reply = reply

    async def handle_RCPT(self, *_):  # noqa: N802
        return self.reply


@pytest.fixture
def smtp_socket(runtime, monkeypatch):
    """A bound socket, which refuses connections until a server listens on it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        monkeypatch.setattr(runtime.settings, "smtp_port", bound_socket.getsockname()[1])
        yield bound_socket


@pytest.fixture
async def start_smtp_server(smtp_socket):
    servers = []

    async def start(catcher=None):
        catcher = catcher or MailCatcher()
        loop = asyncio.get_running_loop()
        servers.append(
            await loop.create_server(lambda: SMTP(catcher, hostname="localhost"), sock=smtp_socket)
        )
        return catcher

    yield start
    for server in servers:
        server.close()


async def queue_alert_mail(runtime, subject="Café closed", to="owner@example.com"):
    context = {"alert": Alert(AlertKind.NO_COURIER, "Title", "Señal"), "business_name": "Shop"}
    async with runtime.begin() as uow:
        queue_mail(uow, to=to, subject=subject, template="alert", context=context)


async def test_mail_arrives_with_a_text_and_an_html_part(runtime, start_smtp_server, run_job):
    catcher = await start_smtp_server()
    await queue_alert_mail(runtime)

    await run_job(SEND_MAIL_JOB)

    [message] = catcher.messages
    assert message.subject == "Café closed"
    assert "Señal" in message.text
    assert "Señal</p>" in message.html


async def test_line_break_in_a_subject_starts_no_header(runtime, start_smtp_server, run_job):
    catcher = await start_smtp_server()
    await queue_alert_mail(runtime, subject="Shop\r\nBcc: other@example.com")

    await run_job(SEND_MAIL_JOB)

    assert catcher.messages[0].subject == "Shop Bcc: other@example.com"


async def test_mail_survives_an_smtp_outage(runtime, clock, start_smtp_server, run_job):
    await queue_alert_mail(runtime)
    await run_job(SEND_MAIL_JOB)
    catcher = await start_smtp_server()
    clock.advance(seconds=15)

    await run_job(SEND_MAIL_JOB)

    assert (len(catcher.messages), await count_rows(runtime, OutgoingMail)) == (1, 0)


async def test_non_ascii_domain_is_sent_in_its_idna_form(runtime, start_smtp_server, run_job):
    catcher = await start_smtp_server()
    await queue_alert_mail(runtime, to="owner@bäckerei.example.com")

    await run_job(SEND_MAIL_JOB)

    assert catcher.messages[0].to == "owner@xn--bckerei-5wa.example.com"


@pytest.mark.parametrize(
    ("reply", "expected_count"),
    [("550 5.1.1 User unknown", 0), ("554 5.7.1 Relay denied", 1), ("450 4.2.0 Greylisted", 1)],
)
async def test_refused_mail_is_dropped_only_for_a_bad_address(
    runtime, start_smtp_server, run_job, reply, expected_count
):
    await start_smtp_server(RefusingHandler(reply))
    await queue_alert_mail(runtime)

    await run_job(SEND_MAIL_JOB)

    assert await count_rows(runtime, OutgoingMail) == expected_count
