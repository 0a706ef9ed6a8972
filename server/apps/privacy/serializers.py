from rest_framework import serializers

from apps.accounts.serializers import VerificationCodeField
from apps.common.serializers import CamelCaseSerializer
from apps.privacy.models import ExportStatus


class DataExportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.choices)
    size_bytes = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()


class CurrentDataExportSerializer(CamelCaseSerializer):
    data_export = DataExportSerializer(allow_null=True)


class DeletionSummarySerializer(CamelCaseSerializer):
    listing_count = serializers.IntegerField()
    client_count = serializers.IntegerField()
    deal_count = serializers.IntegerField()
    task_count = serializers.IntegerField()
    draft_count = serializers.IntegerField()
    open_order_count = serializers.IntegerField()
    pending_document_count = serializers.IntegerField()
    direct_chat_count = serializers.IntegerField()
    group_count = serializers.IntegerField()
    message_count = serializers.IntegerField()
    kept_document_count = serializers.IntegerField()
    kept_order_count = serializers.IntegerField()


class DeleteAccountSerializer(CamelCaseSerializer):
    code = VerificationCodeField()
    erases_messages = serializers.BooleanField(default=False)


class DeletedAccountSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="id")
