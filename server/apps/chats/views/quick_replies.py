from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.chats.models import QuickReply
from apps.chats.serializers import QuickReplySerializer, QuickReplyTextSerializer
from apps.chats.services.quick_replies import save_quick_reply


@extend_schema_view(get=extend_schema(operation_id="listQuickReplies"))
class QuickReplyListView(AuthenticatedListView):
    serializer_class = QuickReplySerializer

    def get_queryset(self) -> QuerySet[QuickReply]:
        return self.user.quick_replies.order_by("created_at", "id")


class QuickReplyView(AuthenticatedView):
    @extend_schema(operation_id="saveQuickReply", request=QuickReplyTextSerializer, responses=QuickReplySerializer)
    def put(self, request: Request, client_key: UUID) -> Response:
        values = QuickReplyTextSerializer.parse_input(request.data)
        return Response(QuickReplySerializer(save_quick_reply(owner=self.user, client_key=client_key, **values)).data)

    @extend_schema(operation_id="deleteQuickReply", responses={204: None})
    def delete(self, request: Request, client_key: UUID) -> Response:
        self.user.quick_replies.filter(client_key=client_key).delete()
        return Response(status=HTTPStatus.NO_CONTENT)
