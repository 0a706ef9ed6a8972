from rest_framework import serializers

from apps.common.events import declare_client_event, declare_server_event
from apps.common.serializers import CamelCaseSerializer, ErrorResponseSerializer


class FrameRejectionSerializer(CamelCaseSerializer):
    client_key = serializers.CharField(allow_null=True)
    error = ErrorResponseSerializer()


PING = declare_client_event("ping", CamelCaseSerializer)

PONG = declare_server_event("pong", CamelCaseSerializer)
FRAME_REJECTED = declare_server_event("frame.rejected", FrameRejectionSerializer)
