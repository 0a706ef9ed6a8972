from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer, SingleLineField
from apps.crm.models import MAX_TITLE_LENGTH

# Any time zone can display an instant between these.
EARLIEST_DUE_AT = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_DUE_AT = datetime(9000, 1, 1, tzinfo=UTC)


class TaskClientSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class TaskDealSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()


class TaskSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    due_at = serializers.DateTimeField()
    client = TaskClientSerializer(allow_null=True)
    deal = TaskDealSerializer(allow_null=True)
    done = serializers.BooleanField()


class TaskFieldsSerializer(CamelCaseSerializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    due_at = serializers.DateTimeField()
    client_id = serializers.UUIDField(allow_null=True, default=None)
    deal_id = serializers.UUIDField(allow_null=True, default=None)

    def validate_due_at(self, due_at: datetime) -> datetime:
        if not EARLIEST_DUE_AT <= due_at < LATEST_DUE_AT:
            raise serializers.ValidationError(f"Expected a time from {EARLIEST_DUE_AT} to {LATEST_DUE_AT}.")
        return due_at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("client_id") and attrs.get("deal_id"):
            raise serializers.ValidationError({"dealId": "Expected clientId or dealId, got both."})
        return attrs


class CreateTaskSerializer(TaskFieldsSerializer):
    client_key = serializers.UUIDField()


class UpdateTaskSerializer(TaskFieldsSerializer):
    done = serializers.BooleanField()


class TaskListQuerySerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField(default=None)
    deal_id = serializers.UUIDField(default=None)
