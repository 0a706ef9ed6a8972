from rest_framework import serializers

from apps.common.events import declare_client_event, declare_server_event
from apps.common.serializers import CamelCaseSerializer, ErrorResponseSerializer

MAX_ACKNOWLEDGED_MESSAGE_COUNT = 100


class AcknowledgementSerializer(CamelCaseSerializer):
    message_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_ACKNOWLEDGED_MESSAGE_COUNT
    )


class FrameRejectionSerializer(CamelCaseSerializer):
    client_key = serializers.CharField(allow_null=True)
    error = ErrorResponseSerializer()


PING = declare_client_event("ping", CamelCaseSerializer)
# Confirms that the device received these messages, so it needs no push for them. The reply is a pong.
MESSAGE_ACKNOWLEDGE = declare_client_event("message.acknowledge", AcknowledgementSerializer)

PONG = declare_server_event("pong", CamelCaseSerializer)
FRAME_REJECTED = declare_server_event("frame.rejected", FrameRejectionSerializer)
