from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.common.money import CURRENCIES, CurrencySerializer


class CurrencyListView(AuthenticatedView):
    @extend_schema(responses=CurrencySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CurrencySerializer(CURRENCIES.values(), many=True).data)
