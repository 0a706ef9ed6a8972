from django.dispatch import receiver

from apps.accounts.models import Identifier, User
from apps.accounts.signals import identifier_removed, identifier_verified, profile_updated
from apps.signing.services.accounts import cancel_documents_awaiting_address, refresh_signer_search_text
from apps.signing.services.invitations import claim_invitations


@receiver(identifier_verified)
def handle_identifier_verified(identifier: Identifier, **kwargs: object) -> None:
    claim_invitations(identifier=identifier)


@receiver(identifier_removed)
def handle_identifier_removed(identifier: Identifier, **kwargs: object) -> None:
    cancel_documents_awaiting_address(identifier=identifier)


@receiver(profile_updated)
def handle_profile_updated(user: User, **kwargs: object) -> None:
    refresh_signer_search_text(user=user)
