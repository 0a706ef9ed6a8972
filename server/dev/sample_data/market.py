from typing import NamedTuple
from uuid import uuid4

from apps.accounts.models import User
from apps.market.models import Listing
from apps.market.services import create_listing
from apps.orders.services.placement import place_order
from apps.orders.services.status_changes import apply_order_action
from apps.orders.transitions import OrderAction
from dev.sample_data.clock import travel_back
from dev.sample_data.files import upload_picture
from dev.sample_data.people import Actors


class Offer(NamedTuple):
    seller: str
    title: str
    price_minor: int
    unit: str
    category: str
    description: str


# By the name of each listing's picture, oldest first.
OFFERS = {
    "machine": Offer(
        "ana", "Espresso machine, refurbished", 210_000, "", "equipment", "Serviced, with a year’s warranty."
    ),
    "cake": Offer("daniel", "Celebration cake", 6500, "cake", "food", "Serves 16. Order three days ahead."),
    "cups": Offer("tom", "Compostable cups, 12 oz", 5800, "case", "packaging", "500 cups with lids, in three colours."),
    "filter-coffee": Offer("ana", "Ethiopia Guji filter, 1 kg", 2400, "bag", "food", "Washed. Peach and black tea."),
    "printer": Offer("tom", "Thermal label printer", 18_900, "", "equipment", "Prints 4 × 6 inch labels, with no ink."),
    "brand": Offer("luca", "Brand identity package", 150_000, "project", "services", "Logo, colours and type."),
    "boxes": Offer("tom", "Kraft shipping boxes", 4200, "pack", "packaging", "25 recycled double-wall boxes."),
    "espresso": Offer("ana", "House espresso, 1 kg", 1850, "bag", "food", "Cocoa and hazelnut. Roasted every Monday."),
}


def publish_offer(*, seller: User, picture_name: str, offer: Offer) -> Listing:
    fields = {name: value for name, value in offer._asdict().items() if name != "seller"}
    image_keys = [upload_picture(owner=seller, name=picture_name).id]
    return create_listing(seller=seller, client_key=uuid4(), image_keys=image_keys, currency="USD", **fields)


def order_listing(*, buyer: User, listing: Listing, quantity: int, actions: list[OrderAction], note: str = "") -> None:
    order = place_order(
        buyer=buyer,
        client_key=uuid4(),
        listing_id=listing.id,
        quantity=quantity,
        expected_price_minor=listing.price_minor,
        expected_currency=listing.currency,
        note=note,
    )
    for action in actions:
        actor = buyer if action == OrderAction.RECEIVE else listing.seller
        apply_order_action(user=actor, order_id=order.id, action=action)


def create_market(actors: Actors) -> None:
    with travel_back(days=25):
        listings = {
            name: publish_offer(seller=actors[offer.seller].user, picture_name=name, offer=offer)
            for name, offer in OFFERS.items()
        }

    ana, daniel, nina = (actors[name].user for name in ("ana", "daniel", "nina"))
    fulfilment = [OrderAction.ACCEPT, OrderAction.FULFILL]
    with travel_back(days=3):
        order_listing(
            buyer=daniel, listing=listings["espresso"], quantity=10, actions=[*fulfilment, OrderAction.RECEIVE]
        )
    with travel_back(days=2):
        order_listing(buyer=ana, listing=listings["boxes"], quantity=4, actions=fulfilment)
    with travel_back(hours=4):
        note = "Whole beans, please. Back door after 7."
        order_listing(buyer=daniel, listing=listings["espresso"], quantity=40, actions=[OrderAction.ACCEPT], note=note)
    with travel_back(hours=2.5):
        order_listing(buyer=nina, listing=listings["filter-coffee"], quantity=6, actions=[])
