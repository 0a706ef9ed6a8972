from apps.accounts.models import User
from apps.accounts.signals import profile_updated


def update_profile(*, user: User, **changes: str) -> User:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=list(changes))
    profile_updated.send(sender=User, user=user)
    return user
