from collections.abc import Mapping, Sequence
from typing import TypedDict
from uuid import UUID

from apps.common.email_messages import build_email_message
from apps.common.errors import EmailUnavailableError
from apps.common.models import OutgoingEmail
from apps.common.periodic_tasks import run_after_commit
from apps.common.tasks import send_outgoing_emails
from apps.common.text_templates import render_text_template


class StoredFile(TypedDict):
    file_name: str
    storage_key: str


def queue_email(
    *,
    recipient: str,
    language: str,
    template_name: str,
    context: Mapping[str, object],
    stored_files: Sequence[StoredFile] = (),
    source_user_ids: Sequence[UUID] = (),
) -> None:
    """Write an e-mail to the outbox in the current transaction."""
    text = render_text_template(template_name=template_name, language=language, context=context)
    OutgoingEmail.objects.create(
        recipient=recipient,
        language=language,
        subject=text.subject,
        body=text.body,
        stored_files=list(stored_files),
        source_user_ids=list(source_user_ids),
    )
    run_after_commit(send_outgoing_emails)


def send_email_now(*, recipient: str, language: str, template_name: str, context: Mapping[str, object]) -> None:
    """Send an e-mail without storing it. Verification codes use this, so that no table holds one in clear text."""
    text = render_text_template(template_name=template_name, language=language, context=context)
    message = build_email_message(
        recipient=recipient, language=language, subject=text.subject, body=text.body, code=context.get("code")
    )
    try:
        message.send()
    except OSError as error:
        raise EmailUnavailableError(f"The SMTP server failed with {type(error).__name__}.") from error
