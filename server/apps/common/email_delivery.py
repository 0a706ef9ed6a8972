"""Sends the queued e-mails."""

import logging
from smtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused, SMTPSenderRefused
from threading import BoundedSemaphore

from django.core.files.storage import default_storage

from apps.common.email_messages import build_email_message
from apps.common.models import OutgoingEmail
from apps.common.outbox import process_outbox

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_STATUS = 500
MESSAGE_TOO_LARGE_SMTP_STATUS = 552
# About three days, at the outbox's longest retry delay.
MAX_ATTEMPT_COUNT = 300
# An unresponsive SMTP server occupies at most this many threads of a worker.
SMTP_SLOTS = BoundedSemaphore(2)


def is_permanent_refusal(error: SMTPException) -> bool:
    """A refused login or sender does not count, because the operator can correct it."""
    match error:
        case SMTPRecipientsRefused():
            return all(status >= MIN_PERMANENT_SMTP_STATUS for status, _reason in error.recipients.values())
        case SMTPDataError():
            return error.smtp_code >= MIN_PERMANENT_SMTP_STATUS
        case SMTPSenderRefused():
            # The MAIL command declares the message's size.
            return error.smtp_code == MESSAGE_TOO_LARGE_SMTP_STATUS
        case _:
            return False


def attempt_delivery(email: OutgoingEmail) -> None:
    """Send the e-mail, or drop it if it is undeliverable. An exception makes the outbox retry it."""
    if email.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Dropped OutgoingEmail id=%s after attempt_count=%s.", email.id, email.attempt_count)
        return
    message = build_email_message(
        recipient=email.recipient, language=email.language, subject=email.subject, body=email.body
    )
    for stored_file in email.stored_files:
        with default_storage.open(stored_file["storage_key"]) as file:
            message.attach(stored_file["file_name"], file.read())
    try:
        message.send()
    except SMTPException as error:
        if not is_permanent_refusal(error):
            raise
        logger.warning("Dropped OutgoingEmail id=%s after a permanent %s.", email.id, type(error).__name__)


def deliver_due_emails() -> None:
    """Return at once if no slot is free, because the threads that hold the slots process every due e-mail."""
    if not SMTP_SLOTS.acquire(blocking=False):
        return
    try:
        process_outbox(entries=OutgoingEmail.objects.all(), process_entry=attempt_delivery)
    finally:
        SMTP_SLOTS.release()
