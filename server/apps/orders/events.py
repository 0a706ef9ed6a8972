from apps.common.events import declare_server_event
from apps.orders.serializers import OrderChangeSerializer

ORDER_UPDATED = declare_server_event("order.updated", OrderChangeSerializer)
