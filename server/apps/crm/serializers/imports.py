from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer
from apps.crm.serializers.clients import ClientSummarySerializer
from apps.crm.services.imports import ImportPlan, SkipReason
from apps.crm.spreadsheets.columns import ColumnField
from apps.crm.spreadsheets.reading import MAX_COLUMN_COUNT

MAX_SAMPLE_CLIENT_COUNT = 5
MAX_LISTED_ROW_COUNT = 100


class ClientImportSerializer(CamelCaseSerializer):
    """The server guesses hasHeader and columnFields when they are null."""

    attachment_id = serializers.UUIDField()
    has_header = serializers.BooleanField(default=None, allow_null=True)
    column_fields = serializers.ListField(
        child=serializers.ChoiceField(ColumnField.choices), max_length=MAX_COLUMN_COUNT, default=None, allow_null=True
    )


class ImportColumnSerializer(CamelCaseSerializer):
    header = serializers.CharField()
    sample_cells = serializers.ListField(child=serializers.CharField())
    field = serializers.ChoiceField(ColumnField.choices)


class SkippedRowSerializer(CamelCaseSerializer):
    row_number = serializers.IntegerField()
    name = serializers.CharField()
    reason = serializers.ChoiceField(SkipReason.choices)
    value = serializers.CharField()


class ImportPlanSerializer(CamelCaseSerializer):
    """The counts cover the whole file, and the lists only its first rows."""

    has_header = serializers.BooleanField()
    columns = ImportColumnSerializer(many=True)
    new_count = serializers.SerializerMethodField()
    duplicate_count = serializers.SerializerMethodField()
    invalid_count = serializers.SerializerMethodField()
    new_clients = serializers.SerializerMethodField()
    duplicate_rows = serializers.SerializerMethodField()
    invalid_rows = serializers.SerializerMethodField()

    def get_new_count(self, plan: ImportPlan) -> int:
        return len(plan.new_clients)

    def get_duplicate_count(self, plan: ImportPlan) -> int:
        return len(plan.duplicate_rows)

    def get_invalid_count(self, plan: ImportPlan) -> int:
        return len(plan.invalid_rows)

    @extend_schema_field(ClientSummarySerializer(many=True))
    def get_new_clients(self, plan: ImportPlan) -> Any:
        return ClientSummarySerializer(plan.new_clients[:MAX_SAMPLE_CLIENT_COUNT], many=True).data

    @extend_schema_field(SkippedRowSerializer(many=True))
    def get_duplicate_rows(self, plan: ImportPlan) -> Any:
        return SkippedRowSerializer(plan.duplicate_rows[:MAX_LISTED_ROW_COUNT], many=True).data

    @extend_schema_field(SkippedRowSerializer(many=True))
    def get_invalid_rows(self, plan: ImportPlan) -> Any:
        return SkippedRowSerializer(plan.invalid_rows[:MAX_LISTED_ROW_COUNT], many=True).data
