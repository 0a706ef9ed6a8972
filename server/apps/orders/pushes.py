from apps.notifications.models import NotificationCategory
from apps.notifications.push_builders import PushContent, PushRequest, register_push_builder
from apps.orders.selectors import get_visible_orders
from apps.orders.services.announcements import build_template_context


@register_push_builder(NotificationCategory.ORDERS)
def build_order_push(request: PushRequest) -> PushContent | None:
    """`request.event` is the status that the order was given. A later status makes the push obsolete."""
    order = get_visible_orders(user=request.recipient).filter(id=request.subject_id, status=request.event).first()
    if order is None:
        return None
    context = build_template_context(order=order, recipient=request.recipient)
    return PushContent(template_name="order_push", context=context, path=f"orders/{order.id}")
