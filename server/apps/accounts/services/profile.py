from django.db import transaction

from apps.accounts.models import NameChangeJob, User
from apps.accounts.tasks import propagate_name_changes
from apps.common.model_changes import apply_changes
from apps.common.periodic_tasks import run_after_commit


@transaction.atomic
def update_profile(*, user: User, **changes: str) -> User:
    apply_changes(user, changes)
    user.save(update_fields=list(changes))
    if "display_name" in changes or "company" in changes:
        NameChangeJob.objects.create(user=user)
        run_after_commit(propagate_name_changes)
    return user
