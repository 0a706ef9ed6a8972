from collections.abc import Callable
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.common.errors import NotFoundError

AccessRule = Callable[[User, Attachment], bool]


def is_owner(user: User, attachment: Attachment) -> bool:
    return attachment.owner_id == user.id


def is_avatar(user: User, attachment: Attachment) -> bool:
    return User.objects.filter(avatar_attachment_id=attachment.id).exists()


ACCESS_RULES: list[AccessRule] = [is_owner, is_avatar]


def register_access_rule(rule: AccessRule) -> None:
    """Let an app that refers to attachments grant access to them. Call it from `AppConfig.ready`."""
    ACCESS_RULES.append(rule)


def get_visible_attachment(*, user: User, attachment_id: UUID) -> Attachment:
    attachment = Attachment.objects.filter(id=attachment_id).first()
    if attachment is None or not any(rule(user, attachment) for rule in ACCESS_RULES):
        raise NotFoundError(f"attachment_id={attachment_id} is not visible to user_id={user.id}.")
    return attachment


def filter_unreferenced(attachments: QuerySet[Attachment]) -> QuerySet[Attachment]:
    attachments = attachments.exclude(Exists(User.objects.filter(avatar_attachment_id=OuterRef("id"))))
    for relation in Attachment._meta.related_objects:
        referring_rows = relation.field.model._base_manager.filter(**{relation.field.name: OuterRef("id")})
        attachments = attachments.exclude(Exists(referring_rows))
    return attachments
