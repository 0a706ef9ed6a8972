from apps.accounts.models import User
from apps.accounts.signals import profile_updated
from apps.common.model_changes import apply_changes


def update_profile(*, user: User, **changes: str) -> User:
    apply_changes(user, changes)
    user.save(update_fields=list(changes))
    profile_updated.send(sender=User, user=user)
    return user
