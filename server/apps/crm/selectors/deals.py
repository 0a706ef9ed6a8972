from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, QuerySet, Sum, TextField, Value
from django.db.models.functions import Concat

from apps.accounts.models import User
from apps.common.search_text import filter_by_search_terms, parse_search_terms
from apps.crm.models import Deal, DealStage


def get_deals(*, owner: User, stage: str | None = None, client_id: UUID | None = None) -> QuerySet[Deal]:
    deals = Deal.objects.filter(owner=owner)
    if stage:
        deals = deals.filter(stage=stage)
    if client_id:
        deals = deals.filter(client_id=client_id)
    return deals.select_related("client__linked_user").order_by("-stage_changed_at", "-id")


def search_deals(*, owner: User, query: str, stage: str | None, client_id: UUID | None) -> QuerySet[Deal]:
    """Keep the deals whose title or client contains each term of `query`."""
    deals = get_deals(owner=owner, stage=stage, client_id=client_id)
    searchable_deals = deals.alias(
        combined_text=Concat("search_text", Value("\n"), "client__search_text", output_field=TextField())
    )
    return filter_by_search_terms(searchable_deals, parse_search_terms(query), field_name="combined_text")


@dataclass(frozen=True)
class CurrencyTotal:
    currency: str
    amount_minor: int


@dataclass
class StageSummary:
    stage: str
    deal_count: int
    totals: list[CurrencyTotal]


def summarize_stages(*, owner: User) -> list[StageSummary]:
    """Return every stage in board order, with one total for each currency in it."""
    summaries = {stage: StageSummary(stage=stage, deal_count=0, totals=[]) for stage in DealStage.values}
    groups = owner.deals.values("stage", "currency").annotate(deal_count=Count("id"), total=Sum("amount_minor"))
    for group in groups.order_by("-deal_count", "currency"):
        summary = summaries[group["stage"]]
        summary.deal_count += group["deal_count"]
        summary.totals.append(CurrencyTotal(currency=group["currency"], amount_minor=group["total"]))
    return list(summaries.values())
