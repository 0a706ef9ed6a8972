from django.urls import include, path

from apps.signing import views

urlpatterns = [
    path("documents", views.DocumentListView.as_view()),
    path("documents/counts", views.DocumentCountsView.as_view()),
    path("documents/<uuid:document_id>", views.DocumentView.as_view()),
    path("documents/<uuid:document_id>/card", views.DocumentCardView.as_view()),
    path("documents/<uuid:document_id>/copy", views.CopyDocumentView.as_view()),
    path("documents/<uuid:document_id>/send", views.SendDocumentView.as_view()),
    path("documents/<uuid:document_id>/remind", views.RemindSignersView.as_view()),
    path("documents/<uuid:document_id>/cancel", views.CancelDocumentView.as_view()),
    path("signature-requests/<uuid:request_id>/view", views.RecordViewView.as_view()),
    path("signature-requests/<uuid:request_id>/code", views.SigningCodeView.as_view()),
    path("signature-requests/<uuid:request_id>/sign", views.SignDocumentView.as_view()),
    path("signature-requests/<uuid:request_id>/decline", views.DeclineDocumentView.as_view()),
    path("", include("apps.signing.sealing.urls")),
]
