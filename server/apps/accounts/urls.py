from django.urls import path

from apps.accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshSessionView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
