from uuid import UUID

from django.core.files.storage import default_storage
from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.serializers import CurrentUserSerializer
from apps.attachments.avatars import set_avatar
from apps.attachments.previews import open_pdf_thumbnail
from apps.attachments.selectors import get_visible_attachment
from apps.attachments.serializers import AttachmentSerializer, AvatarSerializer, UploadQuerySerializer
from apps.attachments.services import upload_file, upload_photo
from apps.attachments.storage import open_verified_copy
from apps.attachments.transfers import BINARY_REQUEST, BINARY_RESPONSE, create_file_response, get_request_content
from apps.common.errors import NotFoundError


class FileUploadView(AuthenticatedView):
    @extend_schema(
        operation_id="uploadFile",
        parameters=[UploadQuerySerializer],
        request=BINARY_REQUEST,
        responses=AttachmentSerializer,
    )
    def put(self, request: Request, client_key: UUID) -> Response:
        query = UploadQuerySerializer.parse_input(request.query_params)
        attachment = upload_file(owner=self.user, client_key=client_key, content=get_request_content(request), **query)
        return Response(AttachmentSerializer(attachment).data)


class PhotoUploadView(AuthenticatedView):
    @extend_schema(
        operation_id="uploadPhoto",
        parameters=[UploadQuerySerializer],
        request=BINARY_REQUEST,
        responses=AttachmentSerializer,
    )
    def put(self, request: Request, client_key: UUID) -> Response:
        query = UploadQuerySerializer.parse_input(request.query_params)
        attachment = upload_photo(owner=self.user, client_key=client_key, content=get_request_content(request), **query)
        return Response(AttachmentSerializer(attachment).data)


class AttachmentContentView(AuthenticatedView):
    @extend_schema(operation_id="downloadAttachment", responses=BINARY_RESPONSE)
    def get(self, request: Request, attachment_id: UUID) -> StreamingHttpResponse:
        attachment = get_visible_attachment(user=self.user, attachment_id=attachment_id)
        return create_file_response(
            open_verified_copy(attachment), mime_type=attachment.mime_type, file_name=attachment.file_name
        )


class AttachmentThumbnailView(AuthenticatedView):
    @extend_schema(operation_id="downloadThumbnail", responses=BINARY_RESPONSE)
    def get(self, request: Request, attachment_id: UUID) -> StreamingHttpResponse:
        attachment = get_visible_attachment(user=self.user, attachment_id=attachment_id)
        if attachment.page_count:
            thumbnail = open_pdf_thumbnail(attachment=attachment)
            return create_file_response(thumbnail, mime_type="image/webp", file_name="thumbnail.webp")
        if attachment.width is None:
            raise NotFoundError(f"attachment_id={attachment_id} is neither a photo nor a PDF.")
        thumbnail = default_storage.open(attachment.thumbnail_storage_key)
        return create_file_response(thumbnail, mime_type="image/jpeg", file_name=attachment.file_name)


class AvatarView(AuthenticatedView):
    @extend_schema(operation_id="setAvatar", request=AvatarSerializer, responses=CurrentUserSerializer)
    def put(self, request: Request) -> Response:
        user = set_avatar(user=self.user, **AvatarSerializer.parse_input(request.data))
        return Response(CurrentUserSerializer(user).data)
