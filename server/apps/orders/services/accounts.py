"""Updates orders when the account of a party changes."""

from typing import Any

from django.db import transaction

from apps.accounts.models import User
from apps.market.models import build_name_search_text
from apps.orders.models import OrderStatus
from apps.orders.selectors import get_open_orders
from apps.orders.services.status_changes import record_status


def set_party_search_text(*, user: User, text: str) -> None:
    user.bought_orders.exclude(buyer_search_text=text).update(buyer_search_text=text)
    user.sold_orders.exclude(seller_search_text=text).update(seller_search_text=text)


def update_party_search_text(*, user: User, **signal_arguments: Any) -> None:
    set_party_search_text(user=user, text=build_name_search_text(user))


@transaction.atomic
def close_orders_of_deleted_user(*, user: User) -> None:
    """Cancel the account's pending and accepted orders, and remove its name from all of its orders."""
    for order in get_open_orders(user=user).select_for_update(no_key=True).order_by("id"):
        record_status(order=order, status=OrderStatus.CANCELLED, actor=user, is_account_deletion=True)
    set_party_search_text(user=user, text="")
