from uuid import uuid4

import pytest

from apps.crm.tests.factories import ClientFactory, DealFactory, TaskFactory
from apps.crm.tests.utilities import list_values, patch_json, post_json


def test_repeated_create_returns_first_client(api_client, owner):
    client_key = uuid4()
    first_client = post_json(api_client, "/clients", clientKey=client_key, name="Maya").json()

    response = post_json(api_client, "/clients", clientKey=client_key, name="Maya")

    assert response.json()["id"] == first_client["id"]
    assert owner.clients.count() == 1


def test_repeated_create_saves_edited_fields(api_client, owner):
    client_key = uuid4()

    for name in ["Mya", "Maya"]:
        post_json(api_client, "/clients", clientKey=client_key, name=name)

    assert owner.clients.get().name == "Maya"


@pytest.mark.parametrize(
    ("field_name", "value"), [("name", " "), ("email", "maya@"), ("phone", "call me"), ("notes", "x" * 4001)]
)
def test_invalid_field_is_named_in_error(api_client, field_name, value):
    response = post_json(api_client, "/clients", **{"clientKey": uuid4(), "name": "Maya", field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_update_keeps_omitted_fields(api_client, owner):
    client = ClientFactory(owner=owner, company="Northwind", notes="Net 30")

    body = patch_json(api_client, f"/clients/{client.id}", name="Maya").json()

    assert (body["name"], body["company"], body["notes"]) == ("Maya", "Northwind", "Net 30")


def test_search_finds_updated_name(api_client, owner):
    client = ClientFactory(owner=owner, name="Maya")

    patch_json(api_client, f"/clients/{client.id}", name="Amara")

    assert list_values(api_client, "/clients", "name", query="amara") == ["Amara"]


def test_list_ignores_case_and_accents_in_order(api_client, owner):
    for name in ["zoe", "Ángel", "Bea"]:
        ClientFactory(owner=owner, name=name)

    assert list_values(api_client, "/clients", "name") == ["Ángel", "Bea", "zoe"]


def test_pages_contain_each_client_of_equal_name_once(api_client, owner):
    clients = ClientFactory.create_batch(120, owner=owner, name="Ana García")

    assert sorted(list_values(api_client, "/clients", "id")) == sorted(str(client.id) for client in clients)


@pytest.mark.parametrize("query", ["PENA", "jose hijos", "@pena.example", "600 000", "(600) 000-001", "0034600000001"])
def test_search_matches_name_company_email_and_phone(api_client, owner, query):
    ClientFactory(owner=owner, name="José Peña", company="Hijos", email="j@pena.example", phone="+34 600 000 001")
    ClientFactory(owner=owner, name="Tom Becker")

    assert list_values(api_client, "/clients", "name", query=query) == ["José Peña"]


@pytest.mark.parametrize(
    "query", [{"email": "Zoe@Mueller.example"}, {"phone": "+49 30 901820"}, {"phone": "030/90 18 20"}]
)
def test_same_email_or_phone_is_likely_duplicate(api_client, owner, query):
    ClientFactory(owner=owner, name="Zoë", email="zoe@mueller.example", phone="030 901820")

    assert [client["name"] for client in post_json(api_client, "/clients/duplicates", **query).json()] == ["Zoë"]


def test_number_without_country_code_is_likely_duplicate(api_client, owner):
    ClientFactory(owner=owner, phone="+1 202 555 0143")

    assert len(post_json(api_client, "/clients/duplicates", phone="(202) 555-0143").json()) == 1


def test_blank_fields_are_no_duplicate(api_client, owner):
    ClientFactory(owner=owner)

    assert post_json(api_client, "/clients/duplicates", email="", phone="").json() == []


def test_edited_client_is_not_its_own_duplicate(api_client, owner):
    client = ClientFactory(owner=owner, email="zoe@mueller.example")

    assert post_json(api_client, "/clients/duplicates", email=client.email, excludedClientId=client.id).json() == []


def test_deletion_counts_include_tasks_of_deals(api_client, owner):
    deal = DealFactory(owner=owner)
    TaskFactory(owner=owner, deal=deal)
    TaskFactory(owner=owner, client=deal.client)
    TaskFactory(owner=owner)

    response = api_client.get(f"/clients/{deal.client_id}/deletion-counts")

    assert response.json() == {"dealCount": 1, "taskCount": 2}


def test_deleting_client_deletes_only_its_deals_and_tasks(api_client, owner):
    deal = DealFactory(owner=owner)
    TaskFactory(owner=owner, deal=deal)
    unrelated_task = TaskFactory(owner=owner)

    api_client.delete(f"/clients/{deal.client_id}")

    assert (list(owner.deals.all()), list(owner.tasks.all())) == ([], [unrelated_task])
