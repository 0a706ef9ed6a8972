from django.db import models

from apps.orders.models import OrderRole, OrderStatus


class OrderAction(models.TextChoices):
    ACCEPT = "accept"
    FULFILL = "fulfill"
    RECEIVE = "receive"
    CANCEL = "cancel"


RESULTING_STATUSES = {
    OrderAction.ACCEPT: OrderStatus.ACCEPTED,
    OrderAction.FULFILL: OrderStatus.FULFILLED,
    OrderAction.RECEIVE: OrderStatus.RECEIVED,
    OrderAction.CANCEL: OrderStatus.CANCELLED,
}

AVAILABLE_ACTIONS: dict[tuple[str, str], list[OrderAction]] = {
    (OrderStatus.PENDING, OrderRole.SELLER): [OrderAction.ACCEPT, OrderAction.CANCEL],
    (OrderStatus.PENDING, OrderRole.BUYER): [OrderAction.CANCEL],
    (OrderStatus.ACCEPTED, OrderRole.SELLER): [OrderAction.FULFILL, OrderAction.CANCEL],
    (OrderStatus.FULFILLED, OrderRole.BUYER): [OrderAction.RECEIVE],
}


def get_available_actions(*, status: str, role: str) -> list[OrderAction]:
    return AVAILABLE_ACTIONS.get((status, role), [])
