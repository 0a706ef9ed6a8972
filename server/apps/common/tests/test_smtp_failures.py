"""Runs the e-mail outbox against aiosmtpd on loopback."""

import asyncio
from concurrent.futures import ThreadPoolExecutor, as_completed
from threading import Event

import pytest
from aiosmtpd.controller import Controller

from apps.common.models import OutgoingEmail
from apps.common.tasks import send_outgoing_emails
from apps.common.tests.utilities import run_and_close_connection

WORKER_THREAD_COUNT = 4
WAIT_TIMEOUT_SECONDS = 20


class SmtpHandler:
    def __init__(self):
        self.recipient_reply = self.data_reply = "250 OK"
        self.can_reply = Event()
        self.can_reply.set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        await asyncio.to_thread(self.can_reply.wait)
        return self.data_reply


@pytest.fixture
def smtp_handler(settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", unused_tcp_port
    settings.EMAIL_TIMEOUT = 2 * WAIT_TIMEOUT_SECONDS
    handler = SmtpHandler()
    controller = Controller(handler, "127.0.0.1", unused_tcp_port, ready_timeout=30, data_size_limit=100_000)
    controller.start()
    yield handler
    controller.stop()


def create_email(**fields):
    return OutgoingEmail.objects.create(**{"recipient": "ana@example.com", "subject": "Hi", "body": "Hello", **fields})


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
def test_permanently_refused_email_is_dropped(smtp_handler, reply_name):
    setattr(smtp_handler, reply_name, "554 Refused")
    create_email()

    send_outgoing_emails()

    assert not OutgoingEmail.objects.exists()


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
def test_temporarily_refused_email_is_kept_for_a_retry(smtp_handler, reply_name):
    setattr(smtp_handler, reply_name, "451 Try again")
    create_email()

    send_outgoing_emails()

    assert OutgoingEmail.objects.get().attempt_count == 1


@pytest.mark.usefixtures("smtp_handler")
def test_email_over_the_size_limit_of_the_server_is_dropped():
    create_email(body="Hello\n" * 20_000)

    send_outgoing_emails()

    assert not OutgoingEmail.objects.exists()


def test_email_is_dropped_after_300_attempts(smtp_handler):
    smtp_handler.data_reply = "451 Try again"
    create_email(attempt_count=300)

    send_outgoing_emails()

    assert not OutgoingEmail.objects.exists()


@pytest.mark.usefixtures("transactional_db")
def test_unresponsive_server_leaves_a_worker_thread_free(smtp_handler):
    smtp_handler.can_reply.clear()
    for _ in range(WORKER_THREAD_COUNT):
        create_email()

    with ThreadPoolExecutor(WORKER_THREAD_COUNT) as worker:
        tasks = [worker.submit(run_and_close_connection, send_outgoing_emails) for _ in range(WORKER_THREAD_COUNT)]
        try:
            finished_task = next(as_completed(tasks, timeout=WAIT_TIMEOUT_SECONDS))
        finally:
            smtp_handler.can_reply.set()

    assert finished_task.exception() is None
