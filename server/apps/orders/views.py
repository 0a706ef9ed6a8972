from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.accounts.models import User
from apps.orders import selectors
from apps.orders.models import Order
from apps.orders.serializers import (
    CancelOrderSerializer,
    OrderActionCountsSerializer,
    OrderQuerySerializer,
    OrderSerializer,
    PlaceOrderSerializer,
)
from apps.orders.services.placement import place_order
from apps.orders.services.status_changes import apply_order_action
from apps.orders.transitions import OrderAction


def create_order_response(*, user: User, order_id: UUID) -> Response:
    return Response(OrderSerializer(selectors.get_order_details(user=user).get(id=order_id)).data)


@extend_schema_view(get=extend_schema(operation_id="listOrders", parameters=[OrderQuerySerializer]))
class OrderListView(AuthenticatedListView):
    serializer_class = OrderSerializer

    def get_queryset(self) -> QuerySet[Order]:
        return selectors.search_orders(user=self.user, **OrderQuerySerializer.parse_input(self.request.query_params))

    @extend_schema(operation_id="placeOrder", request=PlaceOrderSerializer, responses=OrderSerializer)
    def post(self, request: Request) -> Response:
        order = place_order(buyer=self.user, **PlaceOrderSerializer.parse_input(request.data))
        return create_order_response(user=self.user, order_id=order.id)


class OrderActionCountsView(AuthenticatedView):
    @extend_schema(operation_id="countOrdersNeedingAction", responses=OrderActionCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(OrderActionCountsSerializer(selectors.count_orders_needing_action(user=self.user)).data)


class OrderView(AuthenticatedView):
    @extend_schema(operation_id="getOrder", responses=OrderSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        return create_order_response(user=self.user, order_id=order_id)


class OrderAdvanceView(AuthenticatedView):
    """Moves an order to its next status. The route names the action."""

    @extend_schema(request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID, action: OrderAction) -> Response:
        apply_order_action(user=self.user, order_id=order_id, action=action)
        return create_order_response(user=self.user, order_id=order_id)


class OrderCancelView(AuthenticatedView):
    @extend_schema(operation_id="cancelOrder", request=CancelOrderSerializer, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        fields = CancelOrderSerializer.parse_input(request.data)
        apply_order_action(user=self.user, order_id=order_id, action=OrderAction.CANCEL, **fields)
        return create_order_response(user=self.user, order_id=order_id)
