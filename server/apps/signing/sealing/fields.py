from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import InvalidInputError
from apps.signing.models import SealMode, SignatureDocument, SignatureField
from apps.signing.sealing.errors import FieldsNotAllowedError
from apps.signing.services.changes import save_document
from apps.signing.services.drafts import get_draft_for_update


@transaction.atomic
def replace_fields(*, owner: User, document_id: UUID, placements: Sequence[Mapping[str, Any]]) -> SignatureDocument:
    draft = get_draft_for_update(owner=owner, document_id=document_id)
    if draft.seal_mode != SealMode.STAMP:
        raise FieldsNotAllowedError(f"Expected seal_mode=stamp for document_id={draft.id}, got {draft.seal_mode}.")

    fields = [SignatureField(**placement) for placement in placements]
    request_ids = set(draft.requests.values_list("id", flat=True))
    for field in fields:
        if field.request_id not in request_ids:
            raise InvalidInputError(f"requestId={field.request_id} is not a signer of document_id={draft.id}.")
        if field.page_number > len(draft.attachment.page_sizes):
            raise InvalidInputError(f"pageNumber={field.page_number} exceeds pageCount={draft.attachment.page_count}.")

    SignatureField.objects.filter(request__document=draft).delete()
    SignatureField.objects.bulk_create(fields)
    save_document(draft)
    return draft
