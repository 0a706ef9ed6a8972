from django.urls import path

from apps.market import views

urlpatterns = [
    path("currencies", views.CurrencyListView.as_view()),
]
