"""Documents as one user may see them. That user is `context["viewer"]`."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.models import User
from apps.accounts.serializers import UserSerializer
from apps.attachments.serializers import AttachmentSerializer
from apps.common.serializers import CamelCaseSerializer
from apps.signing.disclosure import get_event_actor, get_signer_identity
from apps.signing.models import (
    AuditAction,
    AuditEvent,
    CancellationReason,
    DocumentStatus,
    FieldType,
    RequestStatus,
    SealMode,
    SignatureDocument,
    SignatureRequest,
)
from apps.signing.sealing.printable_text import is_name_printable
from apps.signing.sealing.typesetting import get_signing_date
from apps.signing.services.responses import get_code_state
from apps.signing.services.sending import get_next_reminder_time


class ViewerSerializer(CamelCaseSerializer):
    @property
    def viewer(self) -> User:
        viewer: User = self.context["viewer"]
        return viewer


class PartySerializer(CamelCaseSerializer):
    """A field is empty where the viewer may not see it."""

    name = serializers.CharField()
    email = serializers.CharField()
    user = UserSerializer(allow_null=True)


class AuditActorSerializer(PartySerializer):
    ip_address = serializers.CharField()
    device_id = serializers.CharField()
    device_name = serializers.CharField()


# One instance serves every row, because building its fields costs more than using them.
PARTY_SERIALIZER = PartySerializer()
AUDIT_ACTOR_SERIALIZER = AuditActorSerializer()


class SignatureFieldSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    request_id = serializers.UUIDField()
    type = serializers.ChoiceField(FieldType.choices)
    page_number = serializers.IntegerField()
    x = serializers.FloatField()
    y = serializers.FloatField()
    width = serializers.FloatField()
    height = serializers.FloatField()


class SignerSummarySerializer(ViewerSerializer):
    id = serializers.UUIDField(help_text="The ID of the signature request.")
    order = serializers.IntegerField()
    status = serializers.ChoiceField(RequestStatus.choices)
    party = serializers.SerializerMethodField()
    is_viewer = serializers.SerializerMethodField()
    is_current = serializers.BooleanField()
    signed_at = serializers.DateTimeField(allow_null=True)
    responded_at = serializers.DateTimeField(allow_null=True)
    decline_reason = serializers.CharField()

    @extend_schema_field(PartySerializer)
    def get_party(self, request: SignatureRequest) -> dict[str, Any]:
        return PARTY_SERIALIZER.to_representation(get_signer_identity(request, viewer=self.viewer))

    def get_is_viewer(self, request: SignatureRequest) -> bool:
        return request.signer_id == self.viewer.id


class SignerSerializer(SignerSummarySerializer):
    signature_fields = SignatureFieldSerializer(many=True)
    printed_name = serializers.CharField()
    strokes = serializers.ListField(
        allow_null=True, child=serializers.ListField(child=serializers.ListField(child=serializers.IntegerField()))
    )
    signed_on = serializers.SerializerMethodField(help_text="The signer's local date at signing.")

    def get_signed_on(self, request: SignatureRequest) -> date | None:
        return get_signing_date(request)


class AuditEventSerializer(ViewerSerializer):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(AuditAction.choices)
    at = serializers.DateTimeField()
    actor = serializers.SerializerMethodField()
    request_id = serializers.UUIDField(allow_null=True)
    reason = serializers.CharField()
    consent_version = serializers.CharField()
    doc_hash = serializers.CharField()
    previous_hash = serializers.CharField()
    event_hash = serializers.CharField()

    @extend_schema_field(AuditActorSerializer)
    def get_actor(self, event: AuditEvent) -> dict[str, Any]:
        return AUDIT_ACTOR_SERIALIZER.to_representation(get_event_actor(event, viewer=self.viewer))


class SigningTurnSerializer(CamelCaseSerializer):
    request_id = serializers.UUIDField(source="request.id")
    email = serializers.CharField(source="request.email")
    code_sent_at = serializers.DateTimeField(source="code.sent_at", allow_null=True)
    code_attempts = serializers.IntegerField(source="code.attempt_count")
    locked_until = serializers.DateTimeField(source="code.locked_until", allow_null=True)
    needs_printed_name = serializers.BooleanField()


class DocumentSummarySerializer(ViewerSerializer):
    """Reads the annotations of `get_document_summaries`."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    status = serializers.ChoiceField(DocumentStatus.choices)
    cancellation_reason = serializers.ChoiceField(CancellationReason.choices, allow_blank=True)
    owner = UserSerializer()
    is_owner = serializers.SerializerMethodField()
    sender_name = serializers.CharField()
    attachment = AttachmentSerializer()
    chat_id = serializers.SerializerMethodField()
    signers = SignerSummarySerializer(source="requests", many=True)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    sent_at = serializers.DateTimeField(allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)
    completed_at = serializers.DateTimeField(allow_null=True)

    def get_is_owner(self, document: SignatureDocument) -> bool:
        return document.owner_id == self.viewer.id

    def get_chat_id(self, document: Any) -> UUID | None:
        chat_id: UUID | None = document.chat_id if document.is_chat_member else None
        return chat_id


class DocumentDetailSerializer(DocumentSummarySerializer):
    note = serializers.CharField()
    deadline = serializers.DateField(allow_null=True)
    sha256 = serializers.CharField(help_text="Empty in a draft.")
    sender_email = serializers.CharField()
    signers = SignerSerializer(source="requests", many=True)
    events = AuditEventSerializer(many=True)
    turn = serializers.SerializerMethodField(help_text="Set while the viewer is a current signer.")
    next_reminder_at = serializers.SerializerMethodField()
    seal_mode = serializers.ChoiceField(SealMode.choices)
    sealed_file = AttachmentSerializer(allow_null=True)
    certificate_file = AttachmentSerializer(allow_null=True)

    @extend_schema_field(SigningTurnSerializer(allow_null=True))
    def get_turn(self, document: SignatureDocument) -> dict[str, Any] | None:
        for request in document.requests.all():
            if request.is_current and request.signer_id == self.viewer.id:
                needs_printed_name = not is_name_printable(self.viewer.display_name)
                turn = {"request": request, "code": get_code_state(request), "needs_printed_name": needs_printed_name}
                return SigningTurnSerializer(turn).data
        return None

    def get_next_reminder_at(self, document: SignatureDocument) -> datetime | None:
        return get_next_reminder_time(document)


class DocumentCardSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(DocumentStatus.choices)
    attachment = AttachmentSerializer(allow_null=True)
    document = DocumentSummarySerializer(allow_null=True, help_text="Null for a chat member who is not a party.")


class DocumentCountsSerializer(CamelCaseSerializer):
    to_sign_count = serializers.IntegerField()
