from django.core.management import call_command
from django.http import HttpRequest, HttpResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.urls import handler404, handler500
from dev.urls import urlpatterns as development_urlpatterns

__all__ = ["handler404", "handler500", "urlpatterns"]


@csrf_exempt
@require_POST
def empty_database(request: HttpRequest) -> HttpResponse:
    call_command("flush", interactive=False, inhibit_post_migrate=True)
    return HttpResponse(status=204)


urlpatterns = [*development_urlpatterns, path("e2e/empty-database", empty_database)]
