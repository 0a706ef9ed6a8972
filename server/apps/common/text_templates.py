"""Plain-text templates for e-mails and pushes: a subject line, an empty line, then the body."""

from collections.abc import Mapping
from dataclasses import dataclass

from django.conf import settings
from django.template import Context, Engine
from django.utils import translation

TEXT_ENGINE = Engine(dirs=[*settings.TEMPLATE_OVERRIDE_DIRECTORIES], app_dirs=True, autoescape=False)


@dataclass(frozen=True)
class RenderedText:
    subject: str
    body: str


def render_text_template(*, template_name: str, language: str, context: Mapping[str, object]) -> RenderedText:
    """Render `templates/text/<language>/<template_name>.txt` of any app."""
    source = TEXT_ENGINE.get_template(f"text/{language}/{template_name}.txt").source
    template_context = Context({"support_email": settings.SUPPORT_EMAIL, **context}, autoescape=False)
    # The source is split before rendering, so that a line break in a value cannot end the subject.
    with translation.override(language):
        subject, body = (TEXT_ENGINE.from_string(part).render(template_context) for part in source.split("\n\n", 1))
    return RenderedText(subject=" ".join(subject.split()), body=body.strip())
