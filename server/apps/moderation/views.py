from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.accounts.models import Block
from apps.moderation.serializers import BlockSerializer, BlockStatusSerializer, CreateReportSerializer, ReportSerializer
from apps.moderation.services.blocks import block_user, get_block_status, unblock_user
from apps.moderation.services.reports import create_report


@extend_schema_view(get=extend_schema(operation_id="listBlocks"))
class BlockListView(AuthenticatedListView):
    serializer_class = BlockSerializer

    def get_queryset(self) -> QuerySet[Block]:
        return self.user.blocks.select_related("blocked_user").order_by("-created_at", "-id")


class BlockView(AuthenticatedView):
    @extend_schema(operation_id="getBlockStatus", responses=BlockStatusSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        return Response(BlockStatusSerializer(get_block_status(user=self.user, user_id=user_id)).data)

    @extend_schema(operation_id="blockUser", request=None, responses=BlockStatusSerializer)
    def put(self, request: Request, user_id: UUID) -> Response:
        return Response(BlockStatusSerializer(block_user(user=self.user, user_id=user_id)).data)

    @extend_schema(operation_id="unblockUser", responses={200: BlockStatusSerializer})
    def delete(self, request: Request, user_id: UUID) -> Response:
        return Response(BlockStatusSerializer(unblock_user(user=self.user, user_id=user_id)).data)


class ReportListView(AuthenticatedView):
    @extend_schema(operation_id="createReport", request=CreateReportSerializer, responses=ReportSerializer)
    def post(self, request: Request) -> Response:
        report = create_report(reporter=self.user, **CreateReportSerializer.parse_input(request.data))
        return Response(ReportSerializer(report).data)
