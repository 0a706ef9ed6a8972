from typing import IO
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView, PublicView
from apps.attachments.fonts import SIGNATURE_FONT_PATH
from apps.attachments.previews import create_preview, get_previewed_attachment, open_page_image, open_page_text
from apps.attachments.selectors import get_visible_attachment
from apps.attachments.serializers import PdfPreviewSerializer
from apps.attachments.transfers import BINARY_RESPONSE


def create_preview_response(file: IO[bytes], *, content_type: str, cache_control: str = "no-store") -> HttpResponse:
    # The viewer's page has an opaque origin. Its requests carry no cookie, only the token in the path.
    headers = {"Access-Control-Allow-Origin": "*", "Cache-Control": cache_control}
    with file:
        return HttpResponse(file.read(), content_type=content_type, headers=headers)


class PdfPreviewView(AuthenticatedView):
    @extend_schema(operation_id="getPdfPreview", responses=PdfPreviewSerializer)
    def get(self, request: Request, attachment_id: UUID) -> Response:
        attachment = get_visible_attachment(user=self.user, attachment_id=attachment_id)
        preview = create_preview(attachment=attachment, device_session=self.device_session)
        return Response(PdfPreviewSerializer(preview).data)


class PageImageView(PublicView):
    @extend_schema(operation_id="downloadPageImage", responses=BINARY_RESPONSE)
    def get(self, request: Request, token: str, page_number: int) -> HttpResponse:
        image = open_page_image(attachment=get_previewed_attachment(token=token), page_number=page_number)
        return create_preview_response(image, content_type="image/webp")


class PageTextView(PublicView):
    @extend_schema(operation_id="downloadPageText", responses={(200, "text/plain"): str})
    def get(self, request: Request, token: str, page_number: int) -> HttpResponse:
        text = open_page_text(attachment=get_previewed_attachment(token=token), page_number=page_number)
        return create_preview_response(text, content_type="text/plain; charset=utf-8")


@require_safe
def download_signature_font(request: HttpRequest) -> HttpResponse:
    """A WebView cannot use the fonts that the app loads."""
    font = SIGNATURE_FONT_PATH.open("rb")
    return create_preview_response(font, content_type="font/ttf", cache_control="public, max-age=31536000")
