from datetime import timedelta
from uuid import uuid4

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.common.money import MAX_AMOUNT_MINOR
from apps.crm.models import Deal
from apps.crm.tests.factories import ClientFactory, DealFactory
from apps.crm.tests.utilities import list_values, patch_json, post_json


def create_deal(api_client, client, **fields):
    body = {"clientKey": uuid4(), "clientId": client.id, "title": "Lobby", "amountMinor": 100, "currency": "USD"}
    return post_json(api_client, "/deals", **{**body, **fields})


def get_stage_summary(api_client, stage):
    return next(summary for summary in api_client.get("/deals/stages").json() if summary["stage"] == stage)


def test_repeated_create_adds_one_deal(api_client, owner):
    client, client_key = ClientFactory(owner=owner), uuid4()

    for _attempt in range(2):
        create_deal(api_client, client, clientKey=client_key)

    assert owner.deals.count() == 1


def test_repeated_create_saves_edited_fields(api_client, owner):
    client, client_key = ClientFactory(owner=owner), uuid4()

    for amount_minor in [100, 1000]:
        create_deal(api_client, client, clientKey=client_key, amountMinor=amount_minor)

    assert owner.deals.get().amount_minor == 1000


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("amountMinor", -1),
        ("amountMinor", 1.5),
        ("amountMinor", MAX_AMOUNT_MINOR + 1),
        ("currency", "ZZZ"),
        ("stage", "closed"),
        ("dueDate", "2027-01-28T00:00:00Z"),
    ],
)
def test_invalid_field_is_named_in_error(api_client, owner, field_name, value):
    response = create_deal(api_client, ClientFactory(owner=owner), **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("time_zone", ["Pacific/Pago_Pago", "Pacific/Kiritimati"])
def test_due_date_is_independent_of_owner_time_zone(create_api_client, time_zone):
    client = ClientFactory(owner=UserFactory(time_zone=time_zone))
    api_client = create_api_client(client.owner)

    create_deal(api_client, client, dueDate="2027-01-28")

    assert list_values(api_client, "/deals", "dueDate") == ["2027-01-28"]


@pytest.mark.parametrize("stage", ["won", "lost"])
def test_closing_deal_stamps_updated_at(api_client, owner, time_machine, stage):
    deal = DealFactory(owner=owner)
    time_machine.shift(timedelta(minutes=5))

    patch_json(api_client, f"/deals/{deal.id}", stage=stage)

    assert Deal.objects.get().updated_at - deal.updated_at >= timedelta(minutes=5)


def test_moved_deal_is_first_in_its_new_column(api_client, owner):
    moved_deal = DealFactory(owner=owner, title="Moved", stage="lost")
    DealFactory(owner=owner, title="Newer", stage="new")

    patch_json(api_client, f"/deals/{moved_deal.id}", stage="new")

    assert list_values(api_client, "/deals", "title", stage="new") == ["Moved", "Newer"]


def test_edit_keeps_stage_and_position(api_client, owner):
    older_deal = DealFactory(owner=owner, stage="won")
    DealFactory(owner=owner, title="Newer", stage="won")

    patch_json(api_client, f"/deals/{older_deal.id}", title="Edited")

    assert list_values(api_client, "/deals", "title", stage="won") == ["Newer", "Edited"]


def test_search_matches_title_and_client_together(api_client, owner):
    DealFactory(owner=owner, title="Café supply", client__company="Northwind")
    DealFactory(owner=owner, title="Café training")

    assert list_values(api_client, "/deals", "title", query="northwind cafe") == ["Café supply"]


def test_totals_are_separate_for_each_currency(api_client, owner):
    for amount_minor, currency in [(888_000, "USD"), (420_000, "USD"), (240_000, "EUR")]:
        DealFactory(owner=owner, stage="proposal", amount_minor=amount_minor, currency=currency)
    DealFactory(stage="proposal")

    assert get_stage_summary(api_client, "proposal") == {
        "stage": "proposal",
        "dealCount": 3,
        "totals": [{"currency": "USD", "amountMinor": "1308000"}, {"currency": "EUR", "amountMinor": "240000"}],
    }


def test_total_above_float_precision_is_exact(api_client, owner):
    fields = {"owner": owner, "client": ClientFactory(owner=owner), "amount_minor": MAX_AMOUNT_MINOR - 1}
    Deal.objects.bulk_create(DealFactory.build_batch(9_011, **fields))

    assert get_stage_summary(api_client, "new")["totals"][0]["amountMinor"] == "9010999999990989"


def test_empty_board_has_every_stage_in_order(api_client):
    stages = [summary["stage"] for summary in api_client.get("/deals/stages").json()]

    assert stages == ["new", "qualified", "proposal", "won", "lost"]
