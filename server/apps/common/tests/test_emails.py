from datetime import timedelta

from apps.common.emails import queue_email
from apps.common.models import OutgoingEmail
from apps.common.tasks import send_outgoing_emails


def queue_code_email(code="123456", language="en"):
    queue_email(recipient="ana@example.com", language=language, template_name="sign_in_code", context={"code": code})


def test_queued_email_leaves_after_commit(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        queue_code_email()

    assert [email.to for email in mailoutbox] == [["ana@example.com"]]


def test_email_is_sent_once(mailoutbox):
    queue_code_email()

    send_outgoing_emails()
    send_outgoing_emails()

    assert len(mailoutbox) == 1


def test_email_is_retried_after_smtp_failure(settings, unused_tcp_port, time_machine, mailoutbox):
    queue_code_email()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = unused_tcp_port
    send_outgoing_emails()
    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
    time_machine.shift(timedelta(seconds=5))

    send_outgoing_emails()

    assert len(mailoutbox) == 1


def test_template_values_are_not_escaped():
    queue_code_email(code="O'Brien <b>")

    assert "O'Brien <b>" in OutgoingEmail.objects.get().body


def test_html_alternative_has_the_language_of_the_email(mailoutbox):
    queue_code_email(language="es")

    send_outgoing_emails()

    assert '<html lang="es">' in mailoutbox[0].alternatives[0].content
