from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.crm.selectors.related import get_client_related_records, get_deal_attachments
from apps.crm.serializers.related import RelatedRecordsSerializer
from apps.crm.services.deal_attachments import attach_chat, attach_document, detach_chat, detach_document


class ClientRelatedView(AuthenticatedView):
    @extend_schema(operation_id="getClientRelatedRecords", responses=RelatedRecordsSerializer)
    def get(self, request: Request, client_id: UUID) -> Response:
        records = get_client_related_records(owner=self.user, client_id=client_id)
        return Response(RelatedRecordsSerializer(records, context={"viewer": self.user}).data)


class DealAttachmentsView(AuthenticatedView):
    @extend_schema(operation_id="getDealAttachments", responses=RelatedRecordsSerializer)
    def get(self, request: Request, deal_id: UUID) -> Response:
        records = get_deal_attachments(owner=self.user, deal_id=deal_id)
        return Response(RelatedRecordsSerializer(records, context={"viewer": self.user}).data)


class DealChatView(AuthenticatedView):
    @extend_schema(operation_id="attachChatToDeal", request=None, responses={204: None})
    def put(self, request: Request, deal_id: UUID, chat_id: UUID) -> Response:
        attach_chat(owner=self.user, deal_id=deal_id, chat_id=chat_id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="detachChatFromDeal", responses={204: None})
    def delete(self, request: Request, deal_id: UUID, chat_id: UUID) -> Response:
        detach_chat(owner=self.user, deal_id=deal_id, chat_id=chat_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class DealDocumentView(AuthenticatedView):
    @extend_schema(operation_id="attachDocumentToDeal", request=None, responses={204: None})
    def put(self, request: Request, deal_id: UUID, document_id: UUID) -> Response:
        attach_document(owner=self.user, deal_id=deal_id, document_id=document_id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="detachDocumentFromDeal", responses={204: None})
    def delete(self, request: Request, deal_id: UUID, document_id: UUID) -> Response:
        detach_document(owner=self.user, deal_id=deal_id, document_id=document_id)
        return Response(status=HTTPStatus.NO_CONTENT)
