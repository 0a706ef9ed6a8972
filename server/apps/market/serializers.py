from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.common.money import AmountMinorField, CurrencyCodeField
from apps.common.serializers import CamelCaseSerializer, SingleLineField
from apps.market.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_TITLE_LENGTH,
    MAX_UNIT_LENGTH,
    MIN_TITLE_LENGTH,
    ListingCategory,
)

MAX_QUERY_LENGTH = 100


class ListingSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    seller = UserSerializer()
    title = serializers.CharField()
    price_minor = serializers.IntegerField()
    currency = serializers.CharField()
    unit = serializers.CharField()
    category = serializers.ChoiceField(ListingCategory.choices)
    image_keys = serializers.ListField(child=serializers.UUIDField(), help_text="Attachment IDs, cover first.")
    active = serializers.BooleanField()
    is_hidden = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class ListingSerializer(ListingSummarySerializer):
    description = serializers.CharField()


class UpdateListingSerializer(CamelCaseSerializer):
    title = SingleLineField(min_length=MIN_TITLE_LENGTH, max_length=MAX_TITLE_LENGTH)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True, default="")
    price_minor = AmountMinorField()
    currency = CurrencyCodeField()
    unit = SingleLineField(max_length=MAX_UNIT_LENGTH, allow_blank=True, default="")
    category = serializers.ChoiceField(ListingCategory.choices)
    image_keys = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, default=list)
    active = serializers.BooleanField(default=True)


class CreateListingSerializer(UpdateListingSerializer):
    client_key = serializers.UUIDField()


class ListingQuerySerializer(CamelCaseSerializer):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")
    category = serializers.ChoiceField(ListingCategory.choices, default=None)
    seller_id = serializers.UUIDField(default=None)


class ListingCountSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()
    has_more = serializers.BooleanField()


class StorefrontSerializer(CamelCaseSerializer):
    seller = UserSerializer()
    listing_count = serializers.IntegerField()


class SellerChatSerializer(CamelCaseSerializer):
    chat_id = serializers.UUIDField(source="id")
