from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from apps.accounts.models import MAX_DISPLAY_NAME_LENGTH
from apps.accounts.serializers import VerificationCodeField
from apps.common.pagination import PAGE_SIZE
from apps.common.serializers import CamelCaseSerializer, EmailAddressField, SingleLineField
from apps.signing.models import MAX_DECLINE_REASON_LENGTH, MAX_NOTE_LENGTH, MAX_SIGNER_COUNT, MAX_TITLE_LENGTH
from apps.signing.sealing.serializers import StrokesField
from apps.signing.selectors import DocumentFilter
from apps.signing.services.responses import CONSENT_VERSIONS
from apps.signing.services.signers import SignerEntry

MAX_DEADLINE_DISTANCE = timedelta(days=366)


class DocumentListQuerySerializer(CamelCaseSerializer):
    filter = serializers.ChoiceField(DocumentFilter.choices, required=False)
    search = serializers.CharField(max_length=MAX_TITLE_LENGTH, allow_blank=True, required=False)
    party_user_id = serializers.UUIDField(required=False)
    party_email = EmailAddressField(required=False, help_text="With partyUserId, a document may match either.")
    chat_id = serializers.UUIDField(required=False)
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=PAGE_SIZE, required=False)


class SignerEntrySerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(required=False)
    email = EmailAddressField(required=False)
    order = serializers.IntegerField(min_value=1, max_value=MAX_SIGNER_COUNT)

    def validate(self, attrs: dict[str, Any]) -> SignerEntry:
        # A partial update skips the check of required fields, in nested serializers too.
        if ("user_id" in attrs) == ("email" in attrs) or "order" not in attrs:
            raise serializers.ValidationError("Expected order, and exactly one of userId and email.", code="invalid")
        return SignerEntry(user_id=attrs.get("user_id"), email=attrs.get("email", ""), order=attrs["order"])


class CopyDocumentSerializer(CamelCaseSerializer):
    client_key = serializers.UUIDField()


class CreateDraftSerializer(CopyDocumentSerializer):
    attachment_id = serializers.UUIDField()
    chat_id = serializers.UUIDField(required=False)
    signers = serializers.ListField(child=SignerEntrySerializer(), max_length=MAX_SIGNER_COUNT, required=False)


class UpdateDraftSerializer(CamelCaseSerializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)
    deadline = serializers.DateField(allow_null=True)
    signers = serializers.ListField(child=SignerEntrySerializer(), max_length=MAX_SIGNER_COUNT)

    def validate_deadline(self, deadline: date | None) -> date | None:
        if deadline and abs(deadline - timezone.now().date()) > MAX_DEADLINE_DISTANCE:
            raise serializers.ValidationError(f"Expected a date within {MAX_DEADLINE_DISTANCE}.", code="invalid")
        return deadline


class SignDocumentSerializer(CamelCaseSerializer):
    code = VerificationCodeField()
    consent_version = serializers.ChoiceField(CONSENT_VERSIONS)
    printed_name = SingleLineField(max_length=MAX_DISPLAY_NAME_LENGTH, allow_blank=True, required=False)
    strokes = StrokesField(allow_null=True, required=False)


class DeclineDocumentSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_DECLINE_REASON_LENGTH)
