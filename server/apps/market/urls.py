from django.urls import path

from apps.market import views

urlpatterns = [
    path("currencies", views.CurrencyListView.as_view()),
    path("listings", views.ListingListView.as_view()),
    path("listings/count", views.ListingCountView.as_view()),
    path("listings/<uuid:listing_id>", views.ListingView.as_view()),
    path("listings/<uuid:listing_id>/chat", views.SellerChatView.as_view()),
    path("storefronts/<uuid:seller_id>", views.StorefrontView.as_view()),
]
