from io import BytesIO

from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.attachments.transfers import BINARY_RESPONSE, create_file_response
from apps.crm.selectors.clients import get_clients
from apps.crm.serializers.imports import ClientImportSerializer, ImportPlanSerializer
from apps.crm.services.imports import import_clients, preview_import
from apps.crm.spreadsheets.export import write_clients_csv


class ClientImportPreviewView(AuthenticatedView):
    @extend_schema(operation_id="previewClientImport", request=ClientImportSerializer, responses=ImportPlanSerializer)
    def post(self, request: Request) -> Response:
        plan = preview_import(owner=self.user, **ClientImportSerializer.parse_input(request.data))
        return Response(ImportPlanSerializer(plan).data)


class ClientImportView(AuthenticatedView):
    @extend_schema(operation_id="importClients", request=ClientImportSerializer, responses=ImportPlanSerializer)
    def post(self, request: Request) -> Response:
        plan = import_clients(owner=self.user, **ClientImportSerializer.parse_input(request.data))
        return Response(ImportPlanSerializer(plan).data)


class ClientExportView(AuthenticatedView):
    @extend_schema(operation_id="exportClients", responses=BINARY_RESPONSE)
    def get(self, request: Request) -> StreamingHttpResponse:
        content = write_clients_csv(clients=get_clients(owner=self.user).iterator(), language=self.user.language)
        return create_file_response(BytesIO(content), mime_type="text/csv", file_name="clients.csv")
