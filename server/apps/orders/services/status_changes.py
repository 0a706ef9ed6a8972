from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import InvalidTransitionError
from apps.orders.models import Order, OrderStatus
from apps.orders.selectors import get_visible_orders
from apps.orders.services.announcements import announce_status
from apps.orders.transitions import RESULTING_STATUSES, OrderAction, get_available_actions


def record_status(
    *, order: Order, status: OrderStatus, actor: User, reason: str = "", is_account_deletion: bool = False
) -> None:
    """Give `order`, whose row the caller has locked, a status and tell the other party."""
    order.status = status
    order.save(update_fields=["status", "updated_at"])
    order.events.create(
        status=status, actor_role=order.get_role(actor), reason=reason, is_account_deletion=is_account_deletion
    )
    announce_status(order=order, actor=actor)


@transaction.atomic
def apply_order_action(*, user: User, order_id: UUID, action: OrderAction, reason: str = "") -> None:
    order = get_visible_orders(user=user).select_for_update(no_key=True).get(id=order_id)
    role = order.get_role(user)
    if action not in get_available_actions(status=order.status, role=role):
        raise InvalidTransitionError(
            f"role={role} cannot {action} order_id={order_id} with status={order.status}.", {"status": order.status}
        )
    record_status(order=order, status=RESULTING_STATUSES[action], actor=user, reason=reason)
