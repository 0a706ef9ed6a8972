from django.urls import path

from apps.privacy import page_views, views

urlpatterns = [
    path("me/export", views.DataExportView.as_view()),
    path("exports/<uuid:export_id>/content", views.DataExportContentView.as_view()),
    path("me/deletion", views.DeletionView.as_view()),
    path("me/deletion/code", views.DeletionCodeView.as_view()),
    path("terms", page_views.show_text_page, {"template_name": "terms"}),
    path("privacy", page_views.show_text_page, {"template_name": "privacy"}),
    path("support", page_views.show_text_page, {"template_name": "support"}),
    path("delete-account", page_views.handle_deletion_page),
]
