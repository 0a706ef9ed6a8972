"""Signs in to the sample accounts without a code."""

from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import PublicView
from apps.accounts.serializers import SessionTokensSerializer, UserSerializer
from apps.accounts.services.sessions import issue_tokens
from dev.sample_data.people import get_sample_users


@extend_schema(exclude=True)
class SampleUserListView(PublicView):
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_sample_users(), many=True).data)


@extend_schema(exclude=True)
class SampleSignInView(PublicView):
    def post(self, request: Request, user_id: UUID) -> Response:
        user = get_sample_users().get(id=user_id)
        session = user.device_sessions.create(device_id=uuid4(), device_name="Test login", platform="other")
        return Response(SessionTokensSerializer(issue_tokens(session)).data)
