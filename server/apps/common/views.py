from http import HTTPStatus

from django.conf import settings
from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from redis import Redis, RedisError

from apps.common.public_pages import render_public_page

HEALTH_TIMEOUT_SECONDS = 2


@require_safe
def check_health(request: HttpRequest) -> HttpResponse:
    try:
        connection.ensure_connection()
        with Redis.from_url(settings.REDIS_URL, socket_timeout=HEALTH_TIMEOUT_SECONDS) as client:
            client.ping()
    except (DatabaseError, RedisError):
        return HttpResponse(status=HTTPStatus.SERVICE_UNAVAILABLE)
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
