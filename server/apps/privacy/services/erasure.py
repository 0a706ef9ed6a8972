"""What deleting an account does to each kind of record. Every step can be repeated."""

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import Block, User
from apps.accounts.selectors import get_verified_emails
from apps.accounts.services.notices import notify_account
from apps.accounts.services.sessions import revoke_device_sessions
from apps.attachments.services import delete_unreferenced_attachments
from apps.chats.services.departure import remove_user_from_chats
from apps.common.models import OutgoingEmail
from apps.common.public_pages import build_app_link
from apps.crm.services.account_deletion import delete_crm_data
from apps.market.services import delete_listings_of_user
from apps.notifications.services import delete_notification_data
from apps.orders.selectors import get_open_orders
from apps.orders.services.accounts import close_orders_of_deleted_user
from apps.orders.services.announcements import build_template_context
from apps.privacy.models import DataExport
from apps.privacy.services.directories import queue_directory_deletions
from apps.privacy.services.exports import delete_exports
from apps.signing.services.accounts import close_account_documents

PROFILE_FIELDS = ["display_name", "company", "avatar_attachment_id", "language", "time_zone", "suspended_at"]


def erase_profile(user: User) -> None:
    """Reset the row, which stays because messages, orders and documents refer to it."""
    blank_user = User()
    for field_name in PROFILE_FIELDS:
        setattr(user, field_name, getattr(blank_user, field_name))
    user.deleted_at = user.deleted_at or timezone.now()
    user.save(update_fields=[*PROFILE_FIELDS, "deleted_at"])


def drop_queued_emails(user: User) -> None:
    # An unverified address may belong to another account, whose e-mails must still go out.
    OutgoingEmail.objects.filter(recipient__in=get_verified_emails(user=user).values("value")).delete()
    OutgoingEmail.objects.filter(source_user_ids__contains=[user.id]).delete()


def erase_identity(user: User) -> None:
    """After this, nobody can sign in as `user`, reach them, or see their name or listings."""
    erase_profile(user)
    delete_exports(exports=DataExport.objects.filter(user=user))
    drop_queued_emails(user)
    user.identifiers.all().delete()
    user.verification_challenges.all().delete()
    revoke_device_sessions(sessions=user.device_sessions.all())


def close_orders(user: User) -> None:
    """Also e-mail each other party, because the cancellation's chat card may be erased and its push turned off."""
    for order in get_open_orders(user=user).select_for_update(no_key=True).order_by("id"):
        recipient = order.get_counterparty(user)
        link = build_app_link(f"orders/{order.id}")
        context = {**build_template_context(order=order, recipient=recipient), "link": link}
        notify_account(user=recipient, template_name="order_cancelled_by_deletion", context=context)
    close_orders_of_deleted_user(user=user)


def get_attachment_directories(user: User) -> set[str]:
    return {attachment.storage_directory for attachment in user.attachments.only("id", "owner")}


@transaction.atomic
def erase_account_data(*, user: User, erases_messages: bool) -> None:
    previous_directories = get_attachment_directories(user)
    # A request that ran during the deletion can have restored the name, which no notice below may carry.
    erase_identity(user)

    delete_listings_of_user(user=user)
    close_orders(user)
    close_account_documents(user=user)
    delete_crm_data(user=user)
    remove_user_from_chats(user=user, erases_messages=erases_messages)
    delete_notification_data(user=user)
    Block.objects.filter(Q(blocker=user) | Q(blocked_user=user)).delete()
    user.filed_reports.update(details="")

    drop_queued_emails(user)
    delete_unreferenced_attachments(attachments=user.attachments.all())
    queue_directory_deletions(previous_directories - get_attachment_directories(user))
