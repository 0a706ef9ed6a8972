from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.common.serializers import CamelCaseSerializer
from apps.moderation.models import MAX_REPORT_DETAILS_LENGTH, ReportReason, ReportTargetType


class BlockSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user = UserSerializer(source="blocked_user")
    created_at = serializers.DateTimeField()


class BlockStatusSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()
    is_blocked = serializers.BooleanField()


class CreateReportSerializer(CamelCaseSerializer):
    client_key = serializers.UUIDField()
    target_type = serializers.ChoiceField(ReportTargetType.values)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.values)
    details = serializers.CharField(max_length=MAX_REPORT_DETAILS_LENGTH, allow_blank=True, default="")


class ReportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    reported_user = UserSerializer()
