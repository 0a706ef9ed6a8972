from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView, PublicView
from apps.accounts.models import DeviceSession
from apps.accounts.selectors import get_account_summary, get_device_sessions
from apps.accounts.serializers import (
    AccountSummarySerializer,
    CurrentUserSerializer,
    DeviceSessionSerializer,
    RefreshTokenSerializer,
    SessionTokensSerializer,
    SignInChallengeSerializer,
    SignInCodeSerializer,
    SignInSerializer,
    UpdateProfileSerializer,
)
from apps.accounts.services.profile import update_profile
from apps.accounts.services.sessions import refresh_session, revoke_device_session, revoke_other_sessions, sign_out
from apps.accounts.services.sign_in import request_sign_in_code, sign_in
from apps.common.rate_limits import get_client_ip_address


class SignInCodeView(PublicView):
    @extend_schema(operation_id="requestSignInCode", request=SignInCodeSerializer, responses=SignInChallengeSerializer)
    def post(self, request: Request) -> Response:
        values = SignInCodeSerializer.parse_input(request.data)
        challenge_id = request_sign_in_code(ip_address=get_client_ip_address(request), **values)
        return Response(SignInChallengeSerializer({"challenge_id": challenge_id}).data)


class SignInView(PublicView):
    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = sign_in(ip_address=get_client_ip_address(request), **SignInSerializer.parse_input(request.data))
        return Response(SessionTokensSerializer(tokens).data)


class RefreshSessionView(PublicView):
    @extend_schema(operation_id="refreshSession", request=RefreshTokenSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**RefreshTokenSerializer.parse_input(request.data))
        return Response(SessionTokensSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_out(**RefreshTokenSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class CurrentUserView(AuthenticatedView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentUserSerializer(self.user).data)

    @extend_schema(operation_id="updateProfile", request=UpdateProfileSerializer, responses=CurrentUserSerializer)
    def patch(self, request: Request) -> Response:
        user = update_profile(user=self.user, **UpdateProfileSerializer.parse_input(request.data, partial=True))
        return Response(CurrentUserSerializer(user).data)


class AccountSummaryView(AuthenticatedView):
    @extend_schema(operation_id="getAccountSummary", responses=AccountSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSummarySerializer(get_account_summary(user=self.user)).data)


@extend_schema_view(get=extend_schema(operation_id="listDeviceSessions"))
class DeviceSessionListView(AuthenticatedListView):
    serializer_class = DeviceSessionSerializer

    def get_queryset(self) -> QuerySet[DeviceSession]:
        return get_device_sessions(current_session=self.device_session)


class DeviceSessionView(AuthenticatedView):
    @extend_schema(operation_id="revokeDeviceSession", responses={204: None})
    def delete(self, request: Request, session_id: UUID) -> Response:
        revoke_device_session(user=self.user, session_id=session_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class OtherDeviceSessionsView(AuthenticatedView):
    @extend_schema(operation_id="revokeOtherDeviceSessions", responses={204: None})
    def delete(self, request: Request) -> Response:
        revoke_other_sessions(current_session=self.device_session)
        return Response(status=HTTPStatus.NO_CONTENT)
