from http import HTTPStatus

from django.conf import settings
from django.db import connection
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from apps.common.public_pages import render_public_page


@require_safe
def check_health(request: HttpRequest) -> HttpResponse:
    connection.ensure_connection()
    return HttpResponse(status=HTTPStatus.NO_CONTENT)


@require_safe
def show_download_page(request: HttpRequest, deep_link_path: str = "") -> HttpResponse:
    """Say how to get the app, and offer to open `deep_link_path` in it."""
    context = {
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "deep_link_path": deep_link_path,
    }
    return render_public_page(request, template_name="download", context=context)
