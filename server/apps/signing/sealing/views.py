from http import HTTPStatus
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.http import content_disposition_header
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView, PublicView
from apps.common.errors import RateLimitedError
from apps.common.public_pages import render_public_page
from apps.common.rate_limits import get_client_ip_address
from apps.signing.models import SealCertificate
from apps.signing.sealing.fields import replace_fields
from apps.signing.sealing.printable_text import is_name_printable
from apps.signing.sealing.serializers import FileVerificationSerializer, NameCheckSerializer, ReplaceFieldsSerializer
from apps.signing.sealing.verification import (
    VERIFICATIONS_PER_IP_ADDRESS,
    encode_certificate_as_pem,
    find_sealed_file,
    get_published_certificates,
)
from apps.signing.serializers.documents import DocumentDetailSerializer
from apps.signing.views import DocumentResponseView


class DocumentFieldsView(DocumentResponseView):
    @extend_schema(operation_id="replaceFields", request=ReplaceFieldsSerializer, responses=DocumentDetailSerializer)
    def put(self, request: Request, document_id: UUID) -> Response:
        body = ReplaceFieldsSerializer.parse_input(request.data)
        return self.create_document_response(replace_fields(owner=self.user, document_id=document_id, **body).id)


class NameCheckView(AuthenticatedView):
    @extend_schema(operation_id="checkName", request=NameCheckSerializer, responses=NameCheckSerializer)
    def post(self, request: Request) -> Response:
        is_printable = is_name_printable(**NameCheckSerializer.parse_input(request.data))
        return Response(NameCheckSerializer({"is_printable": is_printable}).data)


class FileVerificationView(PublicView):
    @extend_schema(operation_id="verifyFile", request=FileVerificationSerializer, responses=FileVerificationSerializer)
    def post(self, request: Request) -> Response:
        VERIFICATIONS_PER_IP_ADDRESS.consume(get_client_ip_address(request))
        match = find_sealed_file(**FileVerificationSerializer.parse_input(request.data))
        return Response(FileVerificationSerializer({"match": match}).data)


@require_safe
def show_verification_page(request: HttpRequest) -> HttpResponse:
    try:
        VERIFICATIONS_PER_IP_ADDRESS.consume(get_client_ip_address(request))
    except RateLimitedError:
        context = {"is_rate_limited": True}
        return render_public_page(request, template_name="verify", context=context, status=HTTPStatus.TOO_MANY_REQUESTS)
    return render_public_page(
        request, template_name="verify", context={"certificates": [*get_published_certificates()]}
    )


@require_safe
def download_seal_certificate(request: HttpRequest, fingerprint: str) -> HttpResponse:
    pem = encode_certificate_as_pem(get_object_or_404(SealCertificate, fingerprint=fingerprint))
    headers = {"Content-Disposition": content_disposition_header(True, f"handsel-seal-{fingerprint[:8]}.pem")}
    return HttpResponse(pem, content_type="application/x-pem-file", headers=headers)
