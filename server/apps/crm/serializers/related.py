from apps.chats.serializers import ChatSerializer
from apps.common.serializers import CamelCaseSerializer
from apps.signing.serializers.documents import DocumentSummarySerializer


class RelatedRecordsSerializer(CamelCaseSerializer):
    chats = ChatSerializer(many=True)
    documents = DocumentSummarySerializer(many=True)
