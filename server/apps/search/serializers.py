from typing import Any

from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.common.serializers import CamelCaseSerializer
from apps.search.criteria import MAX_QUERY_LENGTH


class ConversationSearchQuerySerializer(CamelCaseSerializer):
    # parse_message_query checks the length, so that each limit has an error code of its own.
    query = serializers.CharField(allow_blank=True)
    cursor = serializers.CharField(required=False)


class MessageSearchQuerySerializer(ConversationSearchQuerySerializer):
    sender_id = serializers.UUIDField(required=False)
    chat_id = serializers.UUIDField(required=False)
    from_date = serializers.DateField(required=False)
    to_date = serializers.DateField(required=False)
    has_file = serializers.BooleanField(default=False)
    has_link = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "from_date" in attrs and "to_date" in attrs and attrs["to_date"] < attrs["from_date"]:
            raise serializers.ValidationError({"toDate": "Expected toDate on or after fromDate."}, code="invalid")
        return attrs


class ChatSearchQuerySerializer(CamelCaseSerializer):
    query = serializers.CharField(default="", allow_blank=True, max_length=MAX_QUERY_LENGTH)


class SenderSearchQuerySerializer(ChatSearchQuerySerializer):
    chat_id = serializers.UUIDField(required=False)


class SearchSegmentSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    is_match = serializers.BooleanField()


class ChatLabelSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    peer = UserSerializer(allow_null=True)


class ChatSearchResultSerializer(CamelCaseSerializer):
    chat = ChatLabelSerializer()
    name_segments = SearchSegmentSerializer(many=True)
    company_segments = SearchSegmentSerializer(many=True)


class FileSearchResultSerializer(CamelCaseSerializer):
    extension = serializers.CharField()
    name_segments = SearchSegmentSerializer(many=True)


class MessageSearchResultSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    sent_at = serializers.DateTimeField()
    chat = ChatLabelSerializer()
    sender = UserSerializer()
    text_segments = SearchSegmentSerializer(many=True)
    file = FileSearchResultSerializer(allow_null=True)


class MessageSearchPageSerializer(CamelCaseSerializer):
    chats = ChatSearchResultSerializer(many=True)
    results = MessageSearchResultSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class ConversationMatchPageSerializer(CamelCaseSerializer):
    sequences = serializers.ListField(child=serializers.IntegerField())
    total_count = serializers.IntegerField()
    next_cursor = serializers.CharField(allow_null=True)
