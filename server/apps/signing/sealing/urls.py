from django.urls import path

from apps.signing.sealing import views

urlpatterns = [
    path("documents/<uuid:document_id>/fields", views.DocumentFieldsView.as_view()),
    path("signatures/name-check", views.NameCheckView.as_view()),
    path("verify", views.show_verification_page),
    path("verify/lookup", views.FileVerificationView.as_view()),
    path("verify/certificates/<slug:fingerprint>.pem", views.download_seal_certificate),
]
