from django.urls import path

from apps.notifications import views

urlpatterns = [
    path("me/notification-settings", views.NotificationSettingsView.as_view()),
    path("me/push-token", views.PushTokenView.as_view()),
]
