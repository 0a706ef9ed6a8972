from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.crm.selectors.overview import get_overview
from apps.crm.serializers.overview import CrmOverviewQuerySerializer, CrmOverviewSerializer


class CrmOverviewView(AuthenticatedView):
    @extend_schema(
        operation_id="getCrmOverview", parameters=[CrmOverviewQuerySerializer], responses=CrmOverviewSerializer
    )
    def get(self, request: Request) -> Response:
        overview = get_overview(owner=self.user, **CrmOverviewQuerySerializer.parse_input(request.query_params))
        return Response(CrmOverviewSerializer(overview).data)
