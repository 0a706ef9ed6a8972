from django.urls import path

from apps.attachments import views

urlpatterns = [
    path("uploads/files/<uuid:client_key>", views.FileUploadView.as_view()),
    path("uploads/photos/<uuid:client_key>", views.PhotoUploadView.as_view()),
    path("attachments/<uuid:attachment_id>/content", views.AttachmentContentView.as_view()),
    path("attachments/<uuid:attachment_id>/thumbnail", views.AttachmentThumbnailView.as_view()),
    path("me/avatar", views.AvatarView.as_view()),
]
