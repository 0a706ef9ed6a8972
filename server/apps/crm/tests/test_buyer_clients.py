from apps.accounts.tests.factories import UserFactory
from apps.common.tests.utilities import run_concurrently
from apps.crm.services.linked_clients import ensure_client_for_buyer
from apps.crm.tests.factories import ClientFactory


def test_new_buyer_becomes_client_with_name_company_and_email():
    buyer = UserFactory(display_name="Maya Okafor", company="Northwind", email__value="maya@northwind.example")

    client = ensure_client_for_buyer(seller=UserFactory(), buyer=buyer)

    assert (client.name, client.company, client.email) == ("Maya Okafor", "Northwind", "maya@northwind.example")
    assert client.linked_user == buyer


def test_unlinked_client_with_buyer_email_is_linked_and_keeps_its_fields():
    client = ClientFactory(name="Maya (hotel)", email="maya@northwind.example")
    buyer = UserFactory(display_name="Maya Okafor", email__value="maya@northwind.example")

    ensure_client_for_buyer(seller=client.owner, buyer=buyer)

    assert list(client.owner.clients.values_list("name", "linked_user")) == [("Maya (hotel)", buyer.id)]


def test_linked_client_keeps_seller_edits():
    buyer = UserFactory()
    client = ClientFactory(name="Edited", email="", linked_user=buyer)

    ensure_client_for_buyer(seller=client.owner, buyer=buyer)

    assert list(client.owner.clients.values_list("name", "email")) == [("Edited", "")]


def test_concurrent_orders_create_one_client(transactional_db):
    seller, buyer = UserFactory.create_batch(2)

    run_concurrently(*[lambda: ensure_client_for_buyer(seller=seller, buyer=buyer)] * 2)

    assert seller.clients.count() == 1
