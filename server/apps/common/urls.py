from django.urls import path, re_path

from apps.common import views

urlpatterns = [
    path("health", views.check_health),
    path("app", views.show_download_page),
    re_path(r"^app/(?P<deep_link_path>[a-z0-9/-]*)$", views.show_download_page),
]
