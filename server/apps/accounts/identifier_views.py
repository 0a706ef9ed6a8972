from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.identifier_serializers import (
    AddEmailSerializer,
    AddPhoneNumberSerializer,
    AuthorizationCodeSerializer,
    IdentifierListSerializer,
    IdentifierSerializer,
    MakePrimarySerializer,
    RemoveIdentifierSerializer,
    UpdateIdentifierSerializer,
    VerifyIdentifierSerializer,
)
from apps.accounts.selectors import get_identifiers
from apps.accounts.services import identifiers
from apps.accounts.sms import is_sms_configured


class IdentifierListView(AuthenticatedView):
    @extend_schema(operation_id="listIdentifiers", responses=IdentifierListSerializer)
    def get(self, request: Request) -> Response:
        identifier_list = {
            "identifiers": get_identifiers(user=self.user),
            "max_email_count": identifiers.MAX_EMAIL_COUNT,
            "max_phone_number_count": identifiers.MAX_PHONE_NUMBER_COUNT,
            "is_sms_configured": is_sms_configured(),
        }
        return Response(IdentifierListSerializer(identifier_list).data)


class AuthorizationCodeView(AuthenticatedView):
    @extend_schema(operation_id="requestAuthorizationCode", request=AuthorizationCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        identifiers.request_authorization_code(user=self.user, **AuthorizationCodeSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class AddEmailView(AuthenticatedView):
    @extend_schema(operation_id="addEmail", request=AddEmailSerializer, responses=IdentifierSerializer)
    def post(self, request: Request) -> Response:
        identifier = identifiers.add_email(user=self.user, **AddEmailSerializer.parse_input(request.data))
        return Response(IdentifierSerializer(identifier).data)


class AddPhoneNumberView(AuthenticatedView):
    @extend_schema(operation_id="addPhoneNumber", request=AddPhoneNumberSerializer, responses=IdentifierSerializer)
    def post(self, request: Request) -> Response:
        identifier = identifiers.add_phone_number(user=self.user, **AddPhoneNumberSerializer.parse_input(request.data))
        return Response(IdentifierSerializer(identifier).data)


class IdentifierView(AuthenticatedView):
    @extend_schema(operation_id="updateIdentifier", request=UpdateIdentifierSerializer, responses=IdentifierSerializer)
    def put(self, request: Request, identifier_id: UUID) -> Response:
        values = UpdateIdentifierSerializer.parse_input(request.data)
        identifier = identifiers.set_discoverability(user=self.user, identifier_id=identifier_id, **values)
        return Response(IdentifierSerializer(identifier).data)


class IdentifierCodeView(AuthenticatedView):
    @extend_schema(operation_id="requestIdentifierCode", request=None, responses={204: None})
    def post(self, request: Request, identifier_id: UUID) -> Response:
        identifiers.send_verification_code(user=self.user, identifier_id=identifier_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyIdentifierView(AuthenticatedView):
    @extend_schema(operation_id="verifyIdentifier", request=VerifyIdentifierSerializer, responses=IdentifierSerializer)
    def post(self, request: Request, identifier_id: UUID) -> Response:
        values = VerifyIdentifierSerializer.parse_input(request.data)
        identifier = identifiers.verify_identifier(user=self.user, identifier_id=identifier_id, **values)
        return Response(IdentifierSerializer(identifier).data)


class MakePrimaryView(AuthenticatedView):
    @extend_schema(operation_id="makeEmailPrimary", request=MakePrimarySerializer, responses=IdentifierSerializer)
    def post(self, request: Request, identifier_id: UUID) -> Response:
        values = MakePrimarySerializer.parse_input(request.data)
        identifier = identifiers.make_email_primary(user=self.user, identifier_id=identifier_id, **values)
        return Response(IdentifierSerializer(identifier).data)


class RemoveIdentifierView(AuthenticatedView):
    @extend_schema(operation_id="removeIdentifier", request=RemoveIdentifierSerializer, responses={204: None})
    def post(self, request: Request, identifier_id: UUID) -> Response:
        values = RemoveIdentifierSerializer.parse_input(request.data)
        identifiers.remove_identifier(user=self.user, identifier_id=identifier_id, **values)
        return Response(status=HTTPStatus.NO_CONTENT)
