from uuid import UUID

from django.db.models import Case, Count, F, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Concat

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.common.search_text import filter_by_search_terms, parse_search_terms
from apps.orders.models import Order, OrderRole, OrderStatus

IS_OPEN = Q(status__in=[OrderStatus.PENDING, OrderStatus.ACCEPTED])


def get_visible_orders(*, user: User) -> QuerySet[Order]:
    return Order.objects.filter(Q(buyer=user) | Q(seller=user))


def get_open_orders(*, user: User) -> QuerySet[Order]:
    """Return the pending and accepted orders, which deleting the account cancels."""
    return get_visible_orders(user=user).filter(IS_OPEN)


def get_order_details(*, user: User) -> QuerySet[Order]:
    """Return the user's orders with everything that `OrderSerializer` reads."""
    role = Case(When(seller=user, then=Value(OrderRole.SELLER)), default=Value(OrderRole.BUYER))
    return (
        get_visible_orders(user=user)
        .annotate(role=role)
        .select_related("buyer", "seller")
        .prefetch_related("events")
        .order_by("-created_at", "-id")
    )


def search_orders(
    *, user: User, query: str, role: str | None, status: str | None, counterparty_id: UUID | None
) -> QuerySet[Order]:
    orders = get_order_details(user=user)
    if role:
        orders = orders.filter(Q(seller=user) if role == OrderRole.SELLER else Q(buyer=user))
    if status:
        orders = orders.filter(status=status)
    if counterparty_id:
        orders = orders.filter(Q(buyer=user, seller=counterparty_id) | Q(seller=user, buyer=counterparty_id))

    counterparty_text = Case(When(seller=user, then=F("buyer_search_text")), default=F("seller_search_text"))
    orders = orders.alias(full_text=Concat("search_text", Value("\n"), counterparty_text, output_field=TextField()))
    return filter_by_search_terms(orders, parse_search_terms(query), field_name="full_text")


def count_orders_needing_action(*, user: User) -> dict[str, int]:
    return get_visible_orders(user=user).aggregate(
        bought=Count("id", filter=Q(buyer=user, status=OrderStatus.FULFILLED)),
        sold=Count("id", filter=Q(seller=user) & IS_OPEN),
    )


def is_cover_of_visible_order(user: User, attachment: Attachment) -> bool:
    return get_visible_orders(user=user).filter(cover=attachment).exists()
