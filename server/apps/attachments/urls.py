from django.urls import path

from apps.attachments import preview_views, views

urlpatterns = [
    path("uploads/files/<uuid:client_key>", views.FileUploadView.as_view()),
    path("uploads/photos/<uuid:client_key>", views.PhotoUploadView.as_view()),
    path("attachments/<uuid:attachment_id>/content", views.AttachmentContentView.as_view()),
    path("attachments/<uuid:attachment_id>/thumbnail", views.AttachmentThumbnailView.as_view()),
    path("attachments/<uuid:attachment_id>/preview", preview_views.PdfPreviewView.as_view()),
    path("previews/<str:token>/pages/<int:page_number>/image", preview_views.PageImageView.as_view()),
    path("previews/<str:token>/pages/<int:page_number>/text", preview_views.PageTextView.as_view()),
    path("previews/signature-font", preview_views.download_signature_font),
    path("me/avatar", views.AvatarView.as_view()),
]
