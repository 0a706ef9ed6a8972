from apps.accounts.models import User


def lock_client_list(owner: User) -> None:
    """Serialize, until commit, the writes that depend on which clients `owner` already has."""
    User.objects.select_for_update(no_key=True).get(id=owner.id)
