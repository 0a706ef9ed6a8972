from uuid import uuid4

from apps.accounts.tests.factories import UserFactory
from apps.moderation.services.reports import create_report


def file_report(target_type, target, reporter=None, details=""):
    return create_report(
        reporter=reporter or UserFactory(),
        client_key=uuid4(),
        target_type=target_type,
        target_id=target.id,
        reason="fraud",
        details=details,
    )
