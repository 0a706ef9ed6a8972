from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from apps.crm.services.clients import create_client, update_client
from apps.crm.services.deal_attachments import attach_document
from apps.crm.services.deals import create_deal
from apps.crm.services.linked_clients import ensure_client_for_participant
from apps.crm.services.tasks import create_task
from apps.signing.models import SignatureDocument
from dev.sample_data.people import PEOPLE, Actors

# As (name, company, e-mail address).
UNLINKED_CLIENTS = [
    ("Omar Haddad", "Haddad Supply", "omar@haddad.example"),
    ("José Peña", "Peña, Hijos y Cía", "jose@pena.example"),
    ("Zoë Müller", "Müller Bäckerei", "zoe@mueller.example"),
]

# As (title, client's name, amount in cents, stage, days until due).
DEALS = [
    ("Lobby coffee supply", "Maya Okafor", 888_000, "proposal", 1),
    ("Two espresso machines", "Nina Petrova", 420_000, "proposal", -2),
    ("Barista training", "Nina Petrova", 240_000, "qualified", 18),
    ("Office subscription", "Omar Haddad", 156_000, "new", 30),
    ("Bakery counter blend", "Zoë Müller", 312_000, "new", 21),
    ("Event coffee bar", "Daniel Reyes", 74_000, "won", -4),
    ("Private label roast", "José Peña", 560_000, "lost", -10),
]

# As (title, deal's title, hours until due).
TASKS = [
    ("Send the machine quote", "Two espresso machines", -20),
    ("Confirm February volumes", "Lobby coffee supply", 2),
    ("Book the training room", "Barista training", 72),
]


def create_crm(actors: Actors) -> None:
    ana = actors["ana"].user
    maya_client = ensure_client_for_participant(owner=ana, user_id=actors["maya"].user.id)
    notes = "Prefers deliveries before 8. Renewal each January."
    update_client(owner=ana, client_id=maya_client.id, email=PEOPLE["maya"].email, phone="+1 202 555 0199", notes=notes)
    for name, company, email in UNLINKED_CLIENTS:
        create_client(owner=ana, client_key=uuid4(), name=name, company=company, email=email)

    for title, client_name, amount_minor, stage, days in DEALS:
        create_deal(
            owner=ana,
            client_key=uuid4(),
            client_id=ana.clients.get(name=client_name).id,
            title=title,
            amount_minor=amount_minor,
            currency="USD",
            stage=stage,
            due_date=timezone.localdate() + timedelta(days=days),
        )
    contract = SignatureDocument.objects.get(title="Supply agreement", owner=actors["maya"].user)
    attach_document(owner=ana, deal_id=ana.deals.get(title="Lobby coffee supply").id, document_id=contract.id)

    for title, deal_title, hours in TASKS:
        due_at = timezone.now().replace(minute=0, second=0) + timedelta(hours=hours)
        deal_id = ana.deals.get(title=deal_title).id
        create_task(owner=ana, client_key=uuid4(), title=title, due_at=due_at, client_id=None, deal_id=deal_id)
