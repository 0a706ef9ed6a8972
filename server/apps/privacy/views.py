from http import HTTPStatus
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.attachments.transfers import BINARY_RESPONSE, create_file_response
from apps.common.periodic_tasks import run_after_commit
from apps.privacy.models import ExportStatus
from apps.privacy.selectors import get_deletion_summary, get_visible_exports
from apps.privacy.serializers import (
    CurrentDataExportSerializer,
    DataExportSerializer,
    DeleteAccountSerializer,
    DeletionSummarySerializer,
)
from apps.privacy.services.deletion_codes import confirm_app_deletion, send_app_deletion_code
from apps.privacy.services.exports import request_export
from apps.privacy.tasks import build_exports


class DataExportView(AuthenticatedView):
    @extend_schema(operation_id="getDataExport", responses=CurrentDataExportSerializer)
    def get(self, request: Request) -> Response:
        data_export = get_visible_exports(user=self.user).first()
        return Response(CurrentDataExportSerializer({"data_export": data_export}).data)

    @extend_schema(operation_id="requestDataExport", request=None, responses=DataExportSerializer)
    def post(self, request: Request) -> Response:
        data_export = request_export(user=self.user)
        run_after_commit(build_exports)
        return Response(DataExportSerializer(data_export).data)


class DataExportContentView(AuthenticatedView):
    @extend_schema(operation_id="downloadDataExport", responses=BINARY_RESPONSE)
    def get(self, request: Request, export_id: UUID) -> StreamingHttpResponse:
        data_export = get_visible_exports(user=self.user).get(id=export_id, status=ExportStatus.READY)
        return create_file_response(
            default_storage.open(data_export.storage_key),
            mime_type="application/zip",
            file_name=f"handsel-{data_export.created_at:%Y-%m-%d}.zip",
        )


class DeletionView(AuthenticatedView):
    @extend_schema(operation_id="getDeletionSummary", responses=DeletionSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(DeletionSummarySerializer(get_deletion_summary(user=self.user)).data)

    @extend_schema(operation_id="deleteAccount", request=DeleteAccountSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        confirm_app_deletion(user=self.user, **DeleteAccountSerializer.parse_input(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class DeletionCodeView(AuthenticatedView):
    @extend_schema(operation_id="requestDeletionCode", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        send_app_deletion_code(user=self.user)
        return Response(status=HTTPStatus.NO_CONTENT)
