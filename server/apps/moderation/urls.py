from django.urls import path

from apps.moderation import views

urlpatterns = [
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockView.as_view()),
]
