from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import Block, User
from apps.common.events import publish_event
from apps.moderation.errors import SelfBlockError
from apps.moderation.events import BLOCK_UPDATED


@dataclass(frozen=True)
class BlockStatus:
    user_id: UUID
    is_blocked: bool


def get_block_status(*, user: User, user_id: UUID) -> BlockStatus:
    return BlockStatus(user_id=user_id, is_blocked=user.blocks.filter(blocked_user_id=user_id).exists())


def publish_block_status(*, user: User, user_id: UUID) -> BlockStatus:
    """Notify the blocker's own devices. The blocked user gets no event."""
    status = get_block_status(user=user, user_id=user_id)
    publish_event(event_type=BLOCK_UPDATED, payload=status, user_ids=[user.id])
    return status


def block_user(*, user: User, user_id: UUID) -> BlockStatus:
    if user_id == user.id:
        raise SelfBlockError(f"A block needs a second user, got the caller's user_id={user_id}.")
    Block.objects.get_or_create(blocker=user, blocked_user=User.objects.get(id=user_id, deleted_at=None))
    return publish_block_status(user=user, user_id=user_id)


def unblock_user(*, user: User, user_id: UUID) -> BlockStatus:
    user.blocks.filter(blocked_user_id=user_id).delete()
    return publish_block_status(user=user, user_id=user_id)
