from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.notifications.selectors import get_notification_settings
from apps.notifications.serializers import NotificationSettingsSerializer, PushTokenSerializer
from apps.notifications.services import register_push_token, remove_push_token, update_notification_settings


class NotificationSettingsView(AuthenticatedView):
    @extend_schema(operation_id="getNotificationSettings", responses=NotificationSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response(NotificationSettingsSerializer(get_notification_settings(user=self.user)).data)

    @extend_schema(
        operation_id="updateNotificationSettings",
        request=NotificationSettingsSerializer,
        responses=NotificationSettingsSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = NotificationSettingsSerializer.parse_input(request.data, partial=True)
        return Response(NotificationSettingsSerializer(update_notification_settings(user=self.user, **changes)).data)


class PushTokenView(AuthenticatedView):
    @extend_schema(operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        register_push_token(session=self.device_session, **PushTokenSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="removePushToken", responses={204: None})
    def delete(self, request: Request) -> Response:
        remove_push_token(session=self.device_session)
        return Response(status=HTTPStatus.NO_CONTENT)
