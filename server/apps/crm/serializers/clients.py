from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.common.serializers import CamelCaseSerializer, EmailAddressField, SingleLineField
from apps.crm.models import MAX_NAME_LENGTH, MAX_PHONE_LENGTH
from apps.crm.serializers.fields import NotesField, PhoneField, SearchQueryField


class ClientSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    company = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField()
    linked_user = UserSerializer(allow_null=True)


class ClientSerializer(ClientSummarySerializer):
    notes = serializers.CharField()
    created_at = serializers.DateTimeField()


class ClientFieldsSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    company = SingleLineField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")
    email = EmailAddressField(allow_blank=True, default="")
    phone = PhoneField(allow_blank=True, default="")
    notes = NotesField()


class CreateClientSerializer(ClientFieldsSerializer):
    client_key = serializers.UUIDField()


class ClientListQuerySerializer(CamelCaseSerializer):
    query = SearchQueryField()


class DuplicateClientQuerySerializer(CamelCaseSerializer):
    """Takes a form's current input, which may be incomplete."""

    email = serializers.CharField(max_length=254, allow_blank=True, default="")
    phone = serializers.CharField(max_length=MAX_PHONE_LENGTH, allow_blank=True, default="")
    excluded_client_id = serializers.UUIDField(default=None, allow_null=True)

    def validate_email(self, email: str) -> str:
        return email.lower()


class ParticipantClientSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()


class ClientAccountSerializer(CamelCaseSerializer):
    user = UserSerializer(allow_null=True)


class ClientDeletionCountsSerializer(CamelCaseSerializer):
    deal_count = serializers.IntegerField()
    task_count = serializers.IntegerField()
