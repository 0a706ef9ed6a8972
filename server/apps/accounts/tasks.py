from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import DeviceSession, Identifier, VerificationChallenge
from apps.common.periodic_tasks import periodic_task

CHALLENGE_RETENTION = timedelta(days=1)
UNVERIFIED_IDENTIFIER_RETENTION = timedelta(days=7)


@periodic_task(interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    VerificationChallenge.objects.filter(sent_at__lt=now - CHALLENGE_RETENTION).delete()
    DeviceSession.objects.filter(last_used_at__lt=now - RefreshToken.lifetime).delete()
    Identifier.objects.filter(verified_at=None, created_at__lt=now - UNVERIFIED_IDENTIFIER_RETENTION).delete()
