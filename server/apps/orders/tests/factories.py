from uuid import uuid4

import factory

from apps.accounts.tests.factories import UserFactory
from apps.market.tests.factories import ListingFactory
from apps.orders.models import Order
from apps.orders.services.placement import create_order


class OrderFactory(factory.django.DjangoModelFactory):
    """An order that nobody was told about. Pass `listing__seller` to choose the seller."""

    class Meta:
        model = Order

    buyer = factory.SubFactory(UserFactory)
    listing = factory.SubFactory(ListingFactory)
    client_key = factory.LazyFunction(uuid4)
    quantity = 2
    note = ""
    status = "pending"

    @classmethod
    def _create(cls, model_class, status, **fields):
        order = create_order(**fields)
        order.status = status
        order.save()
        return order


def build_order_request(listing, **overrides):
    return {
        "clientKey": str(uuid4()),
        "listingId": str(listing.id),
        "quantity": 2,
        "expectedPriceMinor": listing.price_minor,
        "expectedCurrency": listing.currency,
        **overrides,
    }
