from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.chats import selectors
from apps.chats.models import Chat
from apps.chats.serializers import (
    ChatListQuerySerializer,
    ChatSerializer,
    MarkChatReadSerializer,
    MuteChatSerializer,
    OpenDirectChatSerializer,
    UnreadCountSerializer,
)
from apps.chats.services.chats import mark_chat_read, open_direct_chat, set_chat_muted


@extend_schema_view(get=extend_schema(operation_id="listChats", parameters=[ChatListQuerySerializer]))
class ChatListView(AuthenticatedListView):
    serializer_class = ChatSerializer

    def get_queryset(self) -> QuerySet[Chat]:
        return selectors.get_listed_chat_summaries(
            user=self.user, **ChatListQuerySerializer.parse_input(self.request.query_params)
        )


class ChatView(AuthenticatedView):
    @extend_schema(operation_id="getChat", responses=ChatSerializer)
    def get(self, request: Request, chat_id: UUID) -> Response:
        return Response(ChatSerializer(selectors.get_chat_summaries(user=self.user).get(id=chat_id)).data)


class DirectChatView(AuthenticatedView):
    @extend_schema(operation_id="openDirectChat", request=OpenDirectChatSerializer, responses=ChatSerializer)
    def post(self, request: Request) -> Response:
        chat = open_direct_chat(user=self.user, **OpenDirectChatSerializer.parse_input(request.data))
        return Response(ChatSerializer(selectors.get_chat_summaries(user=self.user).get(id=chat.id)).data)


class UnreadCountView(AuthenticatedView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = selectors.count_unread_messages(user=self.user)
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)


class ChatReadView(AuthenticatedView):
    @extend_schema(operation_id="markChatRead", request=MarkChatReadSerializer, responses={204: None})
    def post(self, request: Request, chat_id: UUID) -> Response:
        mark_chat_read(user=self.user, chat_id=chat_id, **MarkChatReadSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class ChatMuteView(AuthenticatedView):
    @extend_schema(operation_id="setChatMuted", request=MuteChatSerializer, responses={204: None})
    def put(self, request: Request, chat_id: UUID) -> Response:
        set_chat_muted(user=self.user, chat_id=chat_id, **MuteChatSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
