from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.serializers import UserSerializer
from apps.common.pagination import PAGE_SIZE
from apps.common.search_text import parse_search_terms
from apps.search.criteria import SearchCriteria, parse_message_query
from apps.search.results import get_conversation_matches, get_search_results
from apps.search.selectors.names import search_chats, search_senders
from apps.search.serializers import (
    ChatLabelSerializer,
    ChatSearchQuerySerializer,
    ConversationMatchPageSerializer,
    ConversationSearchQuerySerializer,
    MessageSearchPageSerializer,
    MessageSearchQuerySerializer,
    SenderSearchQuerySerializer,
)


class MessageSearchView(AuthenticatedView):
    @extend_schema(
        operation_id="searchMessages", parameters=[MessageSearchQuerySerializer], responses=MessageSearchPageSerializer
    )
    def get(self, request: Request) -> Response:
        parameters = MessageSearchQuerySerializer.parse_input(request.query_params)
        query, cursor = parameters.pop("query"), parameters.pop("cursor", None)
        criteria = SearchCriteria(terms=parse_message_query(query), **parameters)
        results = get_search_results(user=self.user, criteria=criteria, cursor=cursor)
        return Response(MessageSearchPageSerializer(results).data)


class ConversationSearchView(AuthenticatedView):
    @extend_schema(
        operation_id="searchConversation",
        parameters=[ConversationSearchQuerySerializer],
        responses=ConversationMatchPageSerializer,
    )
    def get(self, request: Request, chat_id: UUID) -> Response:
        parameters = ConversationSearchQuerySerializer.parse_input(request.query_params)
        terms = parse_message_query(parameters["query"])
        matches = get_conversation_matches(
            user=self.user, chat_id=chat_id, terms=terms, cursor=parameters.get("cursor")
        )
        return Response(ConversationMatchPageSerializer(matches).data)


class ChatSearchView(AuthenticatedView):
    @extend_schema(
        operation_id="searchChats", parameters=[ChatSearchQuerySerializer], responses=ChatLabelSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        terms = parse_search_terms(ChatSearchQuerySerializer.parse_input(request.query_params)["query"])
        chats = search_chats(user=self.user, terms=terms, limit=PAGE_SIZE)
        return Response(ChatLabelSerializer(chats, many=True).data)


class SenderSearchView(AuthenticatedView):
    @extend_schema(
        operation_id="searchSenders", parameters=[SenderSearchQuerySerializer], responses=UserSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        parameters = SenderSearchQuerySerializer.parse_input(request.query_params)
        terms = parse_search_terms(parameters["query"])
        senders = search_senders(user=self.user, terms=terms, chat_id=parameters.get("chat_id"), limit=PAGE_SIZE)
        return Response(UserSerializer(senders, many=True).data)
