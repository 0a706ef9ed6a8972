from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from apps.crm.tests.factories import ClientFactory, DealFactory, TaskFactory
from apps.crm.tests.utilities import list_values, patch_json, post_json


def get_time(*, hours_from_now):
    return timezone.now() + timedelta(hours=hours_from_now)


def test_repeated_create_adds_one_task(api_client, owner):
    client_key = uuid4()

    for _attempt in range(2):
        post_json(api_client, "/tasks", clientKey=client_key, title="Call", dueAt=get_time(hours_from_now=1))

    assert owner.tasks.count() == 1


def test_repeated_create_saves_edited_fields(api_client, owner):
    client_key, edited_due_at = uuid4(), get_time(hours_from_now=2)

    for due_at in [get_time(hours_from_now=1), edited_due_at]:
        post_json(api_client, "/tasks", clientKey=client_key, title="Call", dueAt=due_at)

    assert owner.tasks.get().due_at == edited_due_at


def test_list_has_open_tasks_by_due_time_then_latest_completed(api_client, owner):
    TaskFactory(owner=owner, title="completed earlier", completed_at=get_time(hours_from_now=-5))
    TaskFactory(owner=owner, title="upcoming", due_at=get_time(hours_from_now=48))
    TaskFactory(owner=owner, title="completed later", completed_at=get_time(hours_from_now=-1))
    TaskFactory(owner=owner, title="overdue", due_at=get_time(hours_from_now=-48))

    titles = list_values(api_client, "/tasks", "title")

    assert titles == ["overdue", "upcoming", "completed later", "completed earlier"]


def test_pages_contain_each_open_and_completed_task_once(api_client, owner):
    tasks = [
        *TaskFactory.create_batch(60, owner=owner),
        *TaskFactory.create_batch(60, owner=owner, completed_at=timezone.now()),
    ]

    assert sorted(list_values(api_client, "/tasks", "id")) == sorted(str(task.id) for task in tasks)


def test_client_tasks_include_tasks_of_its_deals(api_client, owner):
    deal = DealFactory(owner=owner)
    TaskFactory(owner=owner, title="Send quote", deal=deal)
    TaskFactory(owner=owner)

    assert list_values(api_client, "/tasks", "title", clientId=deal.client_id) == ["Send quote"]


def test_task_cannot_link_client_and_deal(api_client, owner):
    task, deal = TaskFactory(owner=owner), DealFactory(owner=owner)

    response = patch_json(api_client, f"/tasks/{task.id}", clientId=deal.client_id, dealId=deal.id)

    assert list(response.json()["fieldErrors"]) == ["dealId"]


def test_linking_deal_replaces_client_link(api_client, owner):
    task, deal = TaskFactory(owner=owner, client=ClientFactory(owner=owner)), DealFactory(owner=owner)

    body = patch_json(api_client, f"/tasks/{task.id}", dealId=deal.id).json()

    assert (body["client"], body["deal"]["id"]) == (None, str(deal.id))


def test_completing_keeps_link(api_client, owner):
    task = TaskFactory(owner=owner, client=ClientFactory(owner=owner, name="Maya"))

    body = patch_json(api_client, f"/tasks/{task.id}", done=True).json()

    assert (body["done"], body["client"]["name"]) == (True, "Maya")


def test_upcoming_tasks_omit_overdue_and_completed(api_client, owner):
    TaskFactory(owner=owner, title="upcoming")
    TaskFactory(owner=owner, due_at=get_time(hours_from_now=-1))
    TaskFactory(owner=owner, completed_at=timezone.now())

    assert [task["title"] for task in api_client.get("/tasks/upcoming").json()] == ["upcoming"]


def test_overview_counts_open_deals_and_tasks_due_before_limit(api_client, owner):
    DealFactory(owner=owner, stage="proposal")
    DealFactory(owner=owner, stage="won")
    for hours_from_now in [-30, 1, 30]:
        TaskFactory(owner=owner, due_at=get_time(hours_from_now=hours_from_now))

    response = api_client.get("/crm/overview", {"dueBefore": get_time(hours_from_now=5).isoformat()})

    assert response.json() == {"clientCount": 2, "openDealCount": 1, "dueTaskCount": 2}
