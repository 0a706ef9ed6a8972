from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.common.money import AmountMinorField, CurrencyCodeField
from apps.common.serializers import CamelCaseSerializer
from apps.market.models import ListingCategory
from apps.market.serializers import MAX_QUERY_LENGTH
from apps.orders.models import MAX_NOTE_LENGTH, MAX_QUANTITY, MAX_REASON_LENGTH, OrderRole, OrderStatus
from apps.orders.transitions import OrderAction, get_available_actions


class OrderEventSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(OrderStatus.choices)
    actor_role = serializers.ChoiceField(OrderRole.choices)
    reason = serializers.CharField()
    is_account_deletion = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class OrderSerializer(CamelCaseSerializer):
    """Reads the annotations of `get_order_details`."""

    id = serializers.UUIDField()
    number = serializers.IntegerField()
    listing_id = serializers.UUIDField(allow_null=True)
    buyer = UserSerializer()
    seller = UserSerializer()
    role = serializers.ChoiceField(OrderRole.choices, help_text="The caller's role.")
    title = serializers.CharField()
    unit = serializers.CharField()
    category = serializers.ChoiceField(ListingCategory.choices)
    cover_key = serializers.UUIDField(source="cover_id", allow_null=True)
    quantity = serializers.IntegerField()
    unit_price_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()
    currency = serializers.CharField()
    note = serializers.CharField()
    status = serializers.ChoiceField(OrderStatus.choices)
    available_actions = serializers.SerializerMethodField()
    events = OrderEventSerializer(many=True)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(OrderAction.choices)))
    def get_available_actions(self, order: Any) -> list[OrderAction]:
        return get_available_actions(status=order.status, role=order.role)


class PlaceOrderSerializer(CamelCaseSerializer):
    client_key = serializers.UUIDField()
    listing_id = serializers.UUIDField()
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY)
    expected_price_minor = AmountMinorField(help_text="The unit price that the buyer saw.")
    expected_currency = CurrencyCodeField()
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class CancelOrderSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH, allow_blank=True, default="")


class OrderQuerySerializer(CamelCaseSerializer):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")
    role = serializers.ChoiceField(OrderRole.choices, default=None)
    status = serializers.ChoiceField(OrderStatus.choices, default=None)
    counterparty_id = serializers.UUIDField(default=None)


class OrderActionCountsSerializer(CamelCaseSerializer):
    bought = serializers.IntegerField()
    sold = serializers.IntegerField()


class OrderChangeSerializer(CamelCaseSerializer):
    order_id = serializers.UUIDField(source="id")
    status = serializers.ChoiceField(OrderStatus.choices)
