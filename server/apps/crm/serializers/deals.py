from rest_framework import serializers

from apps.common.money import AmountMinorField, AmountSumField, CurrencyCodeField
from apps.common.serializers import CamelCaseSerializer, SingleLineField
from apps.crm.models import MAX_TITLE_LENGTH, DealStage
from apps.crm.serializers.clients import ClientSummarySerializer
from apps.crm.serializers.fields import NotesField, SearchQueryField


class DealSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    client = ClientSummarySerializer()
    title = serializers.CharField()
    amount_minor = AmountMinorField()
    currency = serializers.CharField()
    stage = serializers.ChoiceField(DealStage.choices)
    due_date = serializers.DateField(allow_null=True)
    notes = serializers.CharField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()


class DealFieldsSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField()
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    amount_minor = AmountMinorField()
    currency = CurrencyCodeField()
    stage = serializers.ChoiceField(DealStage.choices, default=DealStage.NEW.value)
    due_date = serializers.DateField(allow_null=True, default=None)
    notes = NotesField()


class CreateDealSerializer(DealFieldsSerializer):
    client_key = serializers.UUIDField()


class DealListQuerySerializer(CamelCaseSerializer):
    query = SearchQueryField()
    stage = serializers.ChoiceField(DealStage.choices, default=None)
    client_id = serializers.UUIDField(default=None)


class CurrencyTotalSerializer(CamelCaseSerializer):
    currency = serializers.CharField()
    amount_minor = AmountSumField()


class StageSummarySerializer(CamelCaseSerializer):
    stage = serializers.ChoiceField(DealStage.choices)
    deal_count = serializers.IntegerField()
    totals = CurrencyTotalSerializer(many=True)
