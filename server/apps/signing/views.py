from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.signing import selectors
from apps.signing.models import SignatureDocument
from apps.signing.serializers.documents import (
    DocumentCardSerializer,
    DocumentCountsSerializer,
    DocumentDetailSerializer,
    DocumentSummarySerializer,
)
from apps.signing.serializers.inputs import (
    CopyDocumentSerializer,
    CreateDraftSerializer,
    DeclineDocumentSerializer,
    DocumentListQuerySerializer,
    SignDocumentSerializer,
    UpdateDraftSerializer,
)
from apps.signing.services.drafts import copy_document, create_draft, delete_draft, update_draft
from apps.signing.services.lifecycle import cancel_document
from apps.signing.services.responses import decline_document, record_view, send_signing_code, sign_document
from apps.signing.services.sending import send_document, send_reminder


class DocumentResponseView(AuthenticatedView):
    def create_document_response(self, document_id: UUID) -> Response:
        document = selectors.get_document_detail(user=self.user, document_id=document_id)
        return Response(DocumentDetailSerializer(document, context={"viewer": self.user}).data)


@extend_schema_view(get=extend_schema(operation_id="listDocuments", parameters=[DocumentListQuerySerializer]))
class DocumentListView(DocumentResponseView, AuthenticatedListView):
    serializer_class = DocumentSummarySerializer

    def get_queryset(self) -> QuerySet[SignatureDocument]:
        query = DocumentListQuerySerializer.parse_input(self.request.query_params)
        return selectors.get_listed_documents(user=self.user, **query)

    def get_serializer_context(self) -> dict[str, Any]:
        return {"viewer": self.request.user}

    @extend_schema(operation_id="createDraft", request=CreateDraftSerializer, responses={200: DocumentDetailSerializer})
    def post(self, request: Request) -> Response:
        draft = create_draft(actor=self.actor, **CreateDraftSerializer.parse_input(request.data))
        return self.create_document_response(draft.id)


class DocumentCountsView(AuthenticatedView):
    @extend_schema(operation_id="getDocumentCounts", responses=DocumentCountsSerializer)
    def get(self, request: Request) -> Response:
        to_sign_count = selectors.count_documents_to_sign(user=self.user)
        return Response(DocumentCountsSerializer({"to_sign_count": to_sign_count}).data)


class DocumentView(DocumentResponseView):
    @extend_schema(operation_id="getDocument", responses=DocumentDetailSerializer)
    def get(self, request: Request, document_id: UUID) -> Response:
        return self.create_document_response(document_id)

    @extend_schema(operation_id="updateDraft", request=UpdateDraftSerializer, responses=DocumentDetailSerializer)
    def patch(self, request: Request, document_id: UUID) -> Response:
        changes = UpdateDraftSerializer.parse_input(request.data, partial=True)
        return self.create_document_response(update_draft(owner=self.user, document_id=document_id, **changes).id)

    @extend_schema(operation_id="deleteDraft", responses={204: None})
    def delete(self, request: Request, document_id: UUID) -> Response:
        delete_draft(owner=self.user, document_id=document_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class DocumentCardView(AuthenticatedView):
    @extend_schema(operation_id="getDocumentCard", responses=DocumentCardSerializer)
    def get(self, request: Request, document_id: UUID) -> Response:
        card = selectors.get_document_card(user=self.user, document_id=document_id)
        return Response(DocumentCardSerializer(card, context={"viewer": self.user}).data)


class CopyDocumentView(DocumentResponseView):
    @extend_schema(operation_id="copyDocument", request=CopyDocumentSerializer, responses=DocumentDetailSerializer)
    def post(self, request: Request, document_id: UUID) -> Response:
        body = CopyDocumentSerializer.parse_input(request.data)
        return self.create_document_response(copy_document(actor=self.actor, document_id=document_id, **body).id)


class SendDocumentView(DocumentResponseView):
    @extend_schema(operation_id="sendDocument", request=None, responses=DocumentDetailSerializer)
    def post(self, request: Request, document_id: UUID) -> Response:
        return self.create_document_response(send_document(actor=self.actor, document_id=document_id).id)


class RemindSignersView(DocumentResponseView):
    @extend_schema(operation_id="remindSigners", request=None, responses=DocumentDetailSerializer)
    def post(self, request: Request, document_id: UUID) -> Response:
        return self.create_document_response(send_reminder(actor=self.actor, document_id=document_id).id)


class CancelDocumentView(DocumentResponseView):
    @extend_schema(operation_id="cancelDocument", request=None, responses=DocumentDetailSerializer)
    def post(self, request: Request, document_id: UUID) -> Response:
        return self.create_document_response(cancel_document(actor=self.actor, document_id=document_id).id)


class RecordViewView(DocumentResponseView):
    @extend_schema(operation_id="recordDocumentView", request=None, responses=DocumentDetailSerializer)
    def post(self, request: Request, request_id: UUID) -> Response:
        return self.create_document_response(record_view(actor=self.actor, request_id=request_id).id)


class SigningCodeView(DocumentResponseView):
    @extend_schema(operation_id="sendSigningCode", request=None, responses=DocumentDetailSerializer)
    def post(self, request: Request, request_id: UUID) -> Response:
        return self.create_document_response(send_signing_code(actor=self.actor, request_id=request_id).id)


class SignDocumentView(DocumentResponseView):
    @extend_schema(operation_id="signDocument", request=SignDocumentSerializer, responses=DocumentDetailSerializer)
    def post(self, request: Request, request_id: UUID) -> Response:
        body = SignDocumentSerializer.parse_input(request.data)
        return self.create_document_response(sign_document(actor=self.actor, request_id=request_id, **body).id)


class DeclineDocumentView(DocumentResponseView):
    @extend_schema(
        operation_id="declineDocument", request=DeclineDocumentSerializer, responses=DocumentDetailSerializer
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        body = DeclineDocumentSerializer.parse_input(request.data)
        return self.create_document_response(decline_document(actor=self.actor, request_id=request_id, **body).id)
