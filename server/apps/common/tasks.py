import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.files.storage import default_storage
from django.core.mail import EmailMessage
from django.utils import timezone

from apps.common.models import OutgoingEmail, RateLimitCounter
from apps.common.outbox import process_outbox
from apps.common.periodic_tasks import periodic_task

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_STATUS = 500


def send_outgoing_email(email: OutgoingEmail) -> None:
    message = EmailMessage(subject=email.subject, body=email.body, to=[email.recipient])
    for stored_file in email.stored_files:
        with default_storage.open(stored_file["storage_key"]) as file:
            message.attach(stored_file["file_name"], file.read())
    try:
        message.send()
    except SMTPRecipientsRefused as error:
        if any(status < MIN_PERMANENT_SMTP_STATUS for status, _reason in error.recipients.values()):
            raise
        logger.warning("The SMTP server permanently refused the recipient of OutgoingEmail id=%s.", email.id)


@periodic_task(interval=timedelta(seconds=10))
def send_outgoing_emails() -> None:
    process_outbox(entries=OutgoingEmail.objects.all(), process_entry=send_outgoing_email)


@periodic_task(interval=timedelta(hours=1))
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(window_end__lt=timezone.now()).delete()
