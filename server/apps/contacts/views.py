from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.contacts.serializers import (
    ContactMatchListSerializer,
    EmailLookupResultSerializer,
    EmailLookupSerializer,
    MatchContactsSerializer,
)
from apps.contacts.services import find_user_by_email, match_contacts


class EmailLookupView(AuthenticatedView):
    # POST keeps the address out of access logs.
    @extend_schema(operation_id="findUserByEmail", request=EmailLookupSerializer, responses=EmailLookupResultSerializer)
    def post(self, request: Request) -> Response:
        found_user = find_user_by_email(user=self.user, **EmailLookupSerializer.parse_input(request.data))
        return Response(EmailLookupResultSerializer({"user": found_user}).data)


class MatchContactsView(AuthenticatedView):
    @extend_schema(operation_id="matchContacts", request=MatchContactsSerializer, responses=ContactMatchListSerializer)
    def post(self, request: Request) -> Response:
        matches = match_contacts(user=self.user, **MatchContactsSerializer.parse_input(request.data))
        return Response(ContactMatchListSerializer({"matches": matches}).data)
