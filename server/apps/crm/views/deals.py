from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.crm.models import Deal
from apps.crm.selectors.deals import get_deals, search_deals, summarize_stages
from apps.crm.serializers.deals import (
    CreateDealSerializer,
    DealFieldsSerializer,
    DealListQuerySerializer,
    DealSerializer,
    StageSummarySerializer,
)
from apps.crm.services.deals import create_deal, delete_deal, update_deal


@extend_schema_view(get=extend_schema(operation_id="listDeals", parameters=[DealListQuerySerializer]))
class DealListView(AuthenticatedListView):
    serializer_class = DealSerializer

    def get_queryset(self) -> QuerySet[Deal]:
        return search_deals(owner=self.user, **DealListQuerySerializer.parse_input(self.request.query_params))

    @extend_schema(operation_id="createDeal", request=CreateDealSerializer, responses=DealSerializer)
    def post(self, request: Request) -> Response:
        deal = create_deal(owner=self.user, **CreateDealSerializer.parse_input(request.data))
        return Response(DealSerializer(deal).data)


class DealView(AuthenticatedView):
    @extend_schema(operation_id="getDeal", responses=DealSerializer)
    def get(self, request: Request, deal_id: UUID) -> Response:
        return Response(DealSerializer(get_deals(owner=self.user).get(id=deal_id)).data)

    @extend_schema(operation_id="updateDeal", request=DealFieldsSerializer, responses=DealSerializer)
    def patch(self, request: Request, deal_id: UUID) -> Response:
        changes = DealFieldsSerializer.parse_input(request.data, partial=True)
        return Response(DealSerializer(update_deal(owner=self.user, deal_id=deal_id, **changes)).data)

    @extend_schema(operation_id="deleteDeal", responses={204: None})
    def delete(self, request: Request, deal_id: UUID) -> Response:
        delete_deal(owner=self.user, deal_id=deal_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class StageSummariesView(AuthenticatedView):
    @extend_schema(operation_id="getStageSummaries", responses=StageSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(StageSummarySerializer(summarize_stages(owner=self.user), many=True).data)
