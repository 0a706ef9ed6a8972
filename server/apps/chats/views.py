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
    ChatSerializer,
    MarkChatReadSerializer,
    MessageChangesQuerySerializer,
    MessageChangesSerializer,
    MessagePageQuerySerializer,
    MessagePageSerializer,
    MessageSerializer,
    OpenDirectChatSerializer,
    UnreadCountSerializer,
)
from apps.chats.services.chats import mark_chat_read, open_direct_chat
from apps.chats.services.messages import delete_message


@extend_schema_view(get=extend_schema(operation_id="listChats"))
class ChatListView(AuthenticatedListView):
    serializer_class = ChatSerializer

    def get_queryset(self) -> QuerySet[Chat]:
        return selectors.get_listed_chats(user=self.user)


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


class MessagePageView(AuthenticatedView):
    @extend_schema(
        operation_id="getMessagePage", parameters=[MessagePageQuerySerializer], responses=MessagePageSerializer
    )
    def get(self, request: Request, chat_id: UUID) -> Response:
        query = MessagePageQuerySerializer.parse_input(request.query_params)
        page = selectors.get_message_page(user=self.user, chat_id=chat_id, **query)
        return Response(MessagePageSerializer(page).data)


class MessageChangesView(AuthenticatedView):
    @extend_schema(
        operation_id="getMessageChanges", parameters=[MessageChangesQuerySerializer], responses=MessageChangesSerializer
    )
    def get(self, request: Request, chat_id: UUID) -> Response:
        query = MessageChangesQuerySerializer.parse_input(request.query_params)
        changes = selectors.get_message_changes(user=self.user, chat_id=chat_id, **query)
        return Response(MessageChangesSerializer(changes).data)


class MessageView(AuthenticatedView):
    @extend_schema(operation_id="deleteMessage", responses={200: MessageSerializer})
    def delete(self, request: Request, message_id: UUID) -> Response:
        return Response(MessageSerializer(delete_message(user=self.user, message_id=message_id)).data)
