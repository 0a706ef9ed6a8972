from collections.abc import Mapping
from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import get_language


def render_public_page(
    request: HttpRequest, *, template_name: str, context: Mapping[str, object], status: HTTPStatus = HTTPStatus.OK
) -> HttpResponse:
    """Render `templates/pages/<language>/<template_name>.html` in the browser's language."""
    page_context = {"support_email": settings.SUPPORT_EMAIL, **context}
    return render(request, f"pages/{get_language()}/{template_name}.html", page_context, status=status)


def build_app_link(deep_link_path: str) -> str:
    """Return the address for an e-mail that opens `deep_link_path`, such as "documents/<id>", in the app."""
    return f"{settings.PUBLIC_URL}/app/{deep_link_path}"
