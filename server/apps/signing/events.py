from rest_framework import serializers

from apps.common.events import declare_server_event
from apps.common.serializers import CamelCaseSerializer


class DocumentChangeSerializer(CamelCaseSerializer):
    document_id = serializers.UUIDField()


DOCUMENT_UPDATED = declare_server_event("document.updated", DocumentChangeSerializer)
