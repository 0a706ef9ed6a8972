from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import DeviceSession, Identifier, NameChangeJob, User, VerificationChallenge
from apps.accounts.services.locks import lock_user
from apps.accounts.signals import profile_updated
from apps.common.outbox import process_outbox
from apps.common.periodic_tasks import periodic_task

CHALLENGE_RETENTION = timedelta(days=1)
UNVERIFIED_IDENTIFIER_RETENTION = timedelta(days=7)


@periodic_task(interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    VerificationChallenge.objects.filter(sent_at__lt=now - CHALLENGE_RETENTION).delete()
    DeviceSession.objects.filter(last_used_at__lt=now - RefreshToken.lifetime).delete()
    Identifier.objects.filter(verified_at=None, created_at__lt=now - UNVERIFIED_IDENTIFIER_RETENTION).delete()


def propagate_name_change(job: NameChangeJob) -> None:
    # The lock keeps this name from overwriting that of a concurrent change or account deletion.
    user = lock_user(job.user_id)
    profile_updated.send(sender=User, user=user)


@periodic_task(interval=timedelta(minutes=1))
def propagate_name_changes() -> None:
    process_outbox(entries=NameChangeJob.objects.all(), process_entry=propagate_name_change)
