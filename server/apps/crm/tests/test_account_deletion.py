from apps.accounts.tests.factories import UserFactory
from apps.crm.services.account_deletion import delete_crm_data
from apps.crm.tests.factories import ClientFactory, DealFactory, TaskFactory


def test_own_clients_deals_and_tasks_are_deleted():
    user = DealFactory().owner
    TaskFactory(owner=user)

    delete_crm_data(user=user)

    assert (user.clients.count(), user.deals.count(), user.tasks.count()) == (0, 0, 0)


def test_client_of_another_owner_is_kept_without_link():
    user = UserFactory()
    client = ClientFactory(name="Maya", linked_user=user)

    delete_crm_data(user=user)

    client.refresh_from_db()
    assert (client.name, client.linked_user) == ("Maya", None)
