from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer
from apps.notifications.models import MAX_PUSH_TOKEN_LENGTH, NotificationSettings
from apps.notifications.push_sender import has_push_sender


class NotificationSettingsSerializer(CamelCaseSerializer):
    messages = serializers.BooleanField()
    signing = serializers.BooleanField()
    orders = serializers.BooleanField()
    tasks = serializers.BooleanField()
    unread_email = serializers.BooleanField()
    hide_message_text = serializers.BooleanField()
    has_push_gateway = serializers.SerializerMethodField()

    def get_has_push_gateway(self, _notification_settings: NotificationSettings) -> bool:
        return has_push_sender()


class PushTokenSerializer(CamelCaseSerializer):
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)
