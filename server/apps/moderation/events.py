from apps.common.events import declare_server_event
from apps.moderation.serializers import BlockStatusSerializer

BLOCK_UPDATED = declare_server_event("block.updated", BlockStatusSerializer)
