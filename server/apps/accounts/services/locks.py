from uuid import UUID

from apps.accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Serialize, until commit, the writes that depend on which records the user has. Return the current row."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)
