"""PostgreSQL triggers that keep a sent document's evidence from changing, whatever the application does."""

import pgtrigger

DOCUMENT_TRIGGERS = [
    pgtrigger.FSM(
        name="restrict_status_transitions",
        field="status",
        transitions=[
            ("draft", "pending"),
            ("pending", "completed"),
            ("pending", "declined"),
            ("pending", "cancelled"),
        ],
    ),
    pgtrigger.Protect(
        name="freeze_sent_document",
        operation=pgtrigger.Update,
        condition=pgtrigger.Condition(
            "OLD.status <> 'draft' AND (OLD.sha256, OLD.attachment_id, OLD.title, OLD.note, OLD.owner_id)"
            " <> (NEW.sha256, NEW.attachment_id, NEW.title, NEW.note, NEW.owner_id)"
        ),
    ),
    pgtrigger.Protect(
        name="keep_sent_document", operation=pgtrigger.Delete, condition=~pgtrigger.Q(old__status="draft")
    ),
]

REQUEST_TRIGGERS = [
    pgtrigger.Protect(
        name="freeze_response", operation=pgtrigger.Update, condition=~pgtrigger.Q(old__status="waiting")
    ),
]

FIELD_TRIGGERS = [
    pgtrigger.Trigger(
        name="freeze_sent_fields",
        when=pgtrigger.Before,
        operation=pgtrigger.Insert | pgtrigger.Update | pgtrigger.Delete,
        func="""
            IF EXISTS (
                SELECT FROM signing_signaturerequest request
                JOIN signing_signaturedocument document ON document.id = request.document_id
                WHERE request.id IN (OLD.request_id, NEW.request_id) AND document.status <> 'draft'
            ) THEN
                RAISE EXCEPTION 'The fields of a sent document are frozen.';
            END IF;
            RETURN COALESCE(NEW, OLD);
        """,
    ),
]

AUDIT_EVENT_TRIGGERS = [
    pgtrigger.Protect(name="forbid_event_update", operation=pgtrigger.Update),
    pgtrigger.Trigger(
        name="keep_sent_events",
        when=pgtrigger.Before,
        operation=pgtrigger.Delete,
        func="""
            IF EXISTS (SELECT FROM signing_signaturedocument WHERE id = OLD.document_id AND status <> 'draft')
            THEN
                RAISE EXCEPTION 'The audit events of a sent document are append-only.';
            END IF;
            RETURN OLD;
        """,
    ),
]
