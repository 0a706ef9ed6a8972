from datetime import timedelta

from apps.common.periodic_tasks import periodic_task
from apps.signing.services.invitations import claim_invitations_of_verified_addresses
from apps.signing.services.lifecycle import expire_overdue_documents


@periodic_task(interval=timedelta(seconds=30))
def expire_documents() -> None:
    expire_overdue_documents()


@periodic_task(interval=timedelta(minutes=1))
def reconcile_invitations() -> None:
    claim_invitations_of_verified_addresses()
