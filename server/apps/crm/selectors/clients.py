from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.common.search_text import filter_by_search_terms, parse_search_terms
from apps.crm.models import Client
from apps.crm.phone_numbers import extract_phone_digits, get_subscriber_suffixes, parse_phone_query
from apps.crm.selectors.tasks import get_tasks

MAX_DUPLICATE_COUNT = 3


def get_clients(*, owner: User) -> QuerySet[Client]:
    return Client.objects.filter(owner=owner).select_related("linked_user").order_by("sort_name", "id")


def search_clients(*, owner: User, query: str) -> QuerySet[Client]:
    clients = get_clients(owner=owner)
    text_matches = filter_by_search_terms(clients, parse_search_terms(query))
    phone_digits = parse_phone_query(query)
    return text_matches | clients.filter(phone_digits__contains=phone_digits) if phone_digits else text_matches


def find_likely_duplicates(*, owner: User, email: str, phone: str, excluded_client_id: UUID | None) -> list[Client]:
    """Return clients with the same e-mail address, or the same phone number with or without its prefixes."""
    is_match = Q(email=email) if email else Q()
    if suffixes := get_subscriber_suffixes(extract_phone_digits(phone)):
        is_match |= Q(phone_digits__in=suffixes) | Q(phone_digits__endswith=suffixes[0])
    if not is_match:
        return []
    if excluded_client_id:
        is_match &= ~Q(id=excluded_client_id)
    return list(get_clients(owner=owner).filter(is_match)[:MAX_DUPLICATE_COUNT])


@dataclass(frozen=True)
class ClientDeletionCounts:
    deal_count: int
    task_count: int


def count_client_dependents(*, owner: User, client_id: UUID) -> ClientDeletionCounts:
    """Count the deals and tasks that deleting the client also deletes."""
    client = get_clients(owner=owner).get(id=client_id)
    return ClientDeletionCounts(client.deals.count(), get_tasks(owner=owner, client_id=client.id).count())
