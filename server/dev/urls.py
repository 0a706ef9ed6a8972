from django.contrib.staticfiles.views import serve
from django.urls import path

from config.urls import handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.login_views import SampleSignInView, SampleUserListView

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("static/<path:path>", serve, {"insecure": True}),
    path("dev/sample-users", SampleUserListView.as_view()),
    path("dev/sample-users/<uuid:user_id>/sign-in", SampleSignInView.as_view()),
]
