from django.urls import path

from apps.contacts import views

urlpatterns = [
    path("contacts/lookup", views.EmailLookupView.as_view()),
    path("contacts/match", views.MatchContactsView.as_view()),
]
