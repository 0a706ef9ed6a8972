from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.chats import selectors
from apps.chats.models import ChatMember
from apps.chats.serializers import (
    AddGroupMembersSerializer,
    ChatMemberSerializer,
    ChatSerializer,
    CreateGroupSerializer,
    RenameGroupSerializer,
)
from apps.chats.services.groups import add_group_members, create_group, remove_group_member, rename_group


class GroupCreationView(AuthenticatedView):
    @extend_schema(operation_id="createGroup", request=CreateGroupSerializer, responses=ChatSerializer)
    def post(self, request: Request) -> Response:
        chat = create_group(user=self.user, **CreateGroupSerializer.parse_input(request.data))
        return Response(ChatSerializer(selectors.get_chat_summaries(user=self.user).get(id=chat.id)).data)


class GroupTitleView(AuthenticatedView):
    @extend_schema(operation_id="renameGroup", request=RenameGroupSerializer, responses={204: None})
    def put(self, request: Request, chat_id: UUID) -> Response:
        rename_group(user=self.user, chat_id=chat_id, **RenameGroupSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema_view(get=extend_schema(operation_id="listChatMembers"))
class ChatMemberListView(AuthenticatedListView):
    serializer_class = ChatMemberSerializer

    def get_queryset(self) -> QuerySet[ChatMember]:
        return selectors.get_chat_members(user=self.user, chat_id=self.kwargs["chat_id"])

    @extend_schema(operation_id="addGroupMembers", request=AddGroupMembersSerializer, responses={204: None})
    def post(self, request: Request, chat_id: UUID) -> Response:
        add_group_members(user=self.user, chat_id=chat_id, **AddGroupMembersSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class GroupMemberView(AuthenticatedView):
    @extend_schema(operation_id="removeGroupMember", responses={204: None})
    def delete(self, request: Request, chat_id: UUID, user_id: UUID) -> Response:
        remove_group_member(user=self.user, chat_id=chat_id, member_user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)
