from enum import StrEnum

from apps.notifications.models import NotificationCategory
from apps.notifications.push_builders import PushContent, PushRequest, register_push_builder
from apps.signing.models import SignatureDocument
from apps.signing.selectors import build_turn_filter, get_visible_documents


class PushEvent(StrEnum):
    REQUESTED = "requested"
    REMINDED = "reminded"
    SIGNED = "signed"
    COMPLETED = "completed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    FILE_CHANGED = "file_changed"


def get_document_path(document: SignatureDocument) -> str:
    return f"documents/{document.id}"


@register_push_builder(NotificationCategory.SIGNING)
def build_signing_push(request: PushRequest) -> PushContent | None:
    documents = get_visible_documents(user=request.recipient).filter(id=request.subject_id)
    if request.event in (PushEvent.REQUESTED, PushEvent.REMINDED):
        documents = documents.filter(build_turn_filter(request.recipient))
    document = documents.first()
    if document is None:
        return None
    context = {"document": document, "event": request.event, "actor": request.actor}
    return PushContent(template_name="signing_push", context=context, path=get_document_path(document))
