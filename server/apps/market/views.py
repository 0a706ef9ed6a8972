from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.common.money import CURRENCIES, CurrencySerializer
from apps.market import selectors, services
from apps.market.models import Listing
from apps.market.serializers import (
    CreateListingSerializer,
    ListingCountSerializer,
    ListingQuerySerializer,
    ListingSerializer,
    ListingSummarySerializer,
    SellerChatSerializer,
    StorefrontSerializer,
    UpdateListingSerializer,
)


class CurrencyListView(AuthenticatedView):
    @extend_schema(operation_id="listCurrencies", responses=CurrencySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CurrencySerializer(CURRENCIES.values(), many=True).data)


@extend_schema_view(get=extend_schema(operation_id="listListings", parameters=[ListingQuerySerializer]))
class ListingListView(AuthenticatedListView):
    serializer_class = ListingSummarySerializer

    def get_queryset(self) -> QuerySet[Listing]:
        filters = ListingQuerySerializer.parse_input(self.request.query_params)
        return selectors.search_listings(user=self.user, **filters)

    @extend_schema(operation_id="createListing", request=CreateListingSerializer, responses=ListingSerializer)
    def post(self, request: Request) -> Response:
        listing = services.create_listing(seller=self.user, **CreateListingSerializer.parse_input(request.data))
        return Response(ListingSerializer(listing).data)


class ListingCountView(AuthenticatedView):
    @extend_schema(operation_id="countListings", responses=ListingCountSerializer)
    def get(self, request: Request) -> Response:
        return Response(ListingCountSerializer(selectors.count_published_listings(user=self.user)).data)


class ListingView(AuthenticatedView):
    @extend_schema(operation_id="getListing", responses=ListingSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        return Response(ListingSerializer(selectors.get_visible_listings(user=self.user).get(id=listing_id)).data)

    @extend_schema(operation_id="updateListing", request=UpdateListingSerializer, responses=ListingSerializer)
    def patch(self, request: Request, listing_id: UUID) -> Response:
        changes = UpdateListingSerializer.parse_input(request.data, partial=True)
        listing = services.update_listing(seller=self.user, listing_id=listing_id, **changes)
        return Response(ListingSerializer(listing).data)

    @extend_schema(operation_id="deleteListing", responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        services.delete_listing(seller=self.user, listing_id=listing_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class SellerChatView(AuthenticatedView):
    @extend_schema(operation_id="openSellerChat", request=None, responses=SellerChatSerializer)
    def post(self, request: Request, listing_id: UUID) -> Response:
        return Response(SellerChatSerializer(services.open_seller_chat(user=self.user, listing_id=listing_id)).data)


class StorefrontView(AuthenticatedView):
    @extend_schema(operation_id="getStorefront", responses=StorefrontSerializer)
    def get(self, request: Request, seller_id: UUID) -> Response:
        return Response(StorefrontSerializer(selectors.get_storefront(user=self.user, seller_id=seller_id)).data)
