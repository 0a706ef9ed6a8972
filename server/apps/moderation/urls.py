from django.contrib import admin
from django.urls import path

from apps.moderation import views

urlpatterns = [
    path("admin/", admin.site.urls),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockView.as_view()),
    path("reports", views.ReportListView.as_view()),
]
