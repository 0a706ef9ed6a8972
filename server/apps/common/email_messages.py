"""Builds an e-mail from its plain text, with an HTML alternative of the same content."""

import re
from dataclasses import dataclass
from typing import Literal

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from apps.common.public_pages import build_app_link


@dataclass(frozen=True)
class Line:
    type: Literal["code", "app_link", "text"]
    text: str


def classify_line(text: str, *, code: object) -> Line:
    if text == code:
        return Line("code", text)
    # Any other URL stays text, because it comes from a user's note.
    if re.fullmatch(re.escape(build_app_link("")) + r"[a-z0-9/-]+", text):
        return Line("app_link", text)
    return Line("text", text)


def build_email_message(
    *, recipient: str, language: str, subject: str, body: str, code: object = None
) -> EmailMultiAlternatives:
    paragraphs = [
        [classify_line(line, code=code) for line in paragraph.splitlines()] for paragraph in body.split("\n\n")
    ]
    context = {"language": language, "subject": subject, "paragraphs": paragraphs, "public_url": settings.PUBLIC_URL}
    message = EmailMultiAlternatives(subject=subject, body=body, to=[recipient])
    message.attach_alternative(render_to_string("email.html", context), "text/html")
    return message
