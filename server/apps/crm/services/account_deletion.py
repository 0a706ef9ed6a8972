from django.db import transaction

from apps.accounts.models import User
from apps.crm.models import Client


@transaction.atomic
def delete_crm_data(*, user: User) -> None:
    """Delete the user's clients, deals and tasks. Other owners keep their client for `user`, without the link."""
    user.tasks.all().delete()
    user.clients.all().delete()
    Client.objects.filter(linked_user=user).update(linked_user=None)
