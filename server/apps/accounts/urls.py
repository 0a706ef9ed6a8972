from django.urls import path

from apps.accounts import identifier_views, views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshSessionView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    path("me/summary", views.AccountSummaryView.as_view()),
    path("device-sessions", views.DeviceSessionListView.as_view()),
    path("device-sessions/others", views.OtherDeviceSessionsView.as_view()),
    path("device-sessions/<uuid:session_id>", views.DeviceSessionView.as_view()),
    path("identifiers", identifier_views.IdentifierListView.as_view()),
    path("identifiers/authorization-code", identifier_views.AuthorizationCodeView.as_view()),
    path("identifiers/emails", identifier_views.AddEmailView.as_view()),
    path("identifiers/phone-numbers", identifier_views.AddPhoneNumberView.as_view()),
    path("identifiers/<uuid:identifier_id>", identifier_views.IdentifierView.as_view()),
    path("identifiers/<uuid:identifier_id>/code", identifier_views.IdentifierCodeView.as_view()),
    path("identifiers/<uuid:identifier_id>/verify", identifier_views.VerifyIdentifierView.as_view()),
    path("identifiers/<uuid:identifier_id>/make-primary", identifier_views.MakePrimaryView.as_view()),
    path("identifiers/<uuid:identifier_id>/remove", identifier_views.RemoveIdentifierView.as_view()),
]
