from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.crm.models import Client
from apps.crm.selectors.clients import count_client_dependents, find_likely_duplicates, get_clients, search_clients
from apps.crm.serializers.clients import (
    ClientAccountSerializer,
    ClientDeletionCountsSerializer,
    ClientFieldsSerializer,
    ClientListQuerySerializer,
    ClientSerializer,
    ClientSummarySerializer,
    CreateClientSerializer,
    DuplicateClientQuerySerializer,
    ParticipantClientSerializer,
)
from apps.crm.services.clients import create_client, delete_client, update_client
from apps.crm.services.linked_clients import ensure_client_for_participant, link_client_by_email


@extend_schema_view(get=extend_schema(operation_id="listClients", parameters=[ClientListQuerySerializer]))
class ClientListView(AuthenticatedListView):
    serializer_class = ClientSummarySerializer

    def get_queryset(self) -> QuerySet[Client]:
        return search_clients(owner=self.user, **ClientListQuerySerializer.parse_input(self.request.query_params))

    @extend_schema(operation_id="createClient", request=CreateClientSerializer, responses=ClientSerializer)
    def post(self, request: Request) -> Response:
        client = create_client(owner=self.user, **CreateClientSerializer.parse_input(request.data))
        return Response(ClientSerializer(client).data)


class ClientView(AuthenticatedView):
    @extend_schema(operation_id="getClient", responses=ClientSerializer)
    def get(self, request: Request, client_id: UUID) -> Response:
        return Response(ClientSerializer(get_clients(owner=self.user).get(id=client_id)).data)

    @extend_schema(operation_id="updateClient", request=ClientFieldsSerializer, responses=ClientSerializer)
    def patch(self, request: Request, client_id: UUID) -> Response:
        changes = ClientFieldsSerializer.parse_input(request.data, partial=True)
        return Response(ClientSerializer(update_client(owner=self.user, client_id=client_id, **changes)).data)

    @extend_schema(operation_id="deleteClient", responses={204: None})
    def delete(self, request: Request, client_id: UUID) -> Response:
        delete_client(owner=self.user, client_id=client_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class ClientDeletionCountsView(AuthenticatedView):
    @extend_schema(operation_id="getClientDeletionCounts", responses=ClientDeletionCountsSerializer)
    def get(self, request: Request, client_id: UUID) -> Response:
        counts = count_client_dependents(owner=self.user, client_id=client_id)
        return Response(ClientDeletionCountsSerializer(counts).data)


class DuplicateClientsView(AuthenticatedView):
    # POST keeps the address and the number out of access logs.
    @extend_schema(
        operation_id="findDuplicateClients",
        request=DuplicateClientQuerySerializer,
        responses=ClientSummarySerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        clients = find_likely_duplicates(owner=self.user, **DuplicateClientQuerySerializer.parse_input(request.data))
        return Response(ClientSummarySerializer(clients, many=True).data)


class ParticipantClientView(AuthenticatedView):
    @extend_schema(
        operation_id="ensureClientForParticipant", request=ParticipantClientSerializer, responses=ClientSerializer
    )
    def post(self, request: Request) -> Response:
        client = ensure_client_for_participant(owner=self.user, **ParticipantClientSerializer.parse_input(request.data))
        return Response(ClientSerializer(client).data)


class ClientLinkView(AuthenticatedView):
    @extend_schema(operation_id="linkClientByEmail", request=None, responses=ClientAccountSerializer)
    def post(self, request: Request, client_id: UUID) -> Response:
        user = link_client_by_email(owner=self.user, client_id=client_id)
        return Response(ClientAccountSerializer({"user": user}).data)
