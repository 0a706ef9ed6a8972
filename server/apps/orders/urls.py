from django.urls import path

from apps.orders import views
from apps.orders.transitions import OrderAction

urlpatterns = [
    path("orders", views.OrderListView.as_view()),
    path("orders/action-counts", views.OrderActionCountsView.as_view()),
    path("orders/<uuid:order_id>", views.OrderView.as_view()),
    path("orders/<uuid:order_id>/accept", views.OrderAdvanceView.as_view(), {"action": OrderAction.ACCEPT}),
    path("orders/<uuid:order_id>/fulfill", views.OrderAdvanceView.as_view(), {"action": OrderAction.FULFILL}),
    path("orders/<uuid:order_id>/receive", views.OrderAdvanceView.as_view(), {"action": OrderAction.RECEIVE}),
    path("orders/<uuid:order_id>/cancel", views.OrderCancelView.as_view()),
]
