from django.contrib.staticfiles.views import serve
from django.urls import path

from config.urls import handler404, handler500
from config.urls import urlpatterns as production_urlpatterns

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [*production_urlpatterns, path("static/<path:path>", serve, {"insecure": True})]
