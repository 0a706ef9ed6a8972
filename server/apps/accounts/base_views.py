from typing import Any, cast

from rest_framework.generics import ListAPIView
from rest_framework.views import APIView

from apps.accounts.actor import Actor
from apps.accounts.models import DeviceSession, User
from apps.common.rate_limits import get_client_ip_address


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class AuthenticatedView(APIView):
    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @property
    def user(self) -> User:
        return self.device_session.user

    @property
    def actor(self) -> Actor:
        return Actor(self.user, self.device_session, get_client_ip_address(self.request))


class AuthenticatedListView(AuthenticatedView, ListAPIView[Any]):
    """Serves `get_queryset()` through `serializer_class`, a page at a time."""
