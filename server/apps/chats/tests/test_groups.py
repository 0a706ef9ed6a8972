from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.attachments.models import Attachment
from apps.attachments.tests.factories import create_attachment
from apps.chats.services.groups import remove_group_member
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.common.tests.utilities import run_concurrently


@pytest.fixture
def group(user, peer):
    return create_group_chat(user, peer)


def post_group(api_client, users, **fields):
    body = {"clientKey": uuid4(), "title": "Harbor Café team", "userIds": [user.id for user in users], **fields}
    return api_client.post("/chats/groups", body, format="json")


def post_members(api_client, group, *users):
    return api_client.post(f"/chats/{group.id}/members", {"userIds": [user.id for user in users]}, format="json")


def leave_group(group, *users):
    for user in users:
        remove_group_member(user=user, chat_id=group.id, member_user_id=user.id)
    group.refresh_from_db()


def create_users(count):
    return User.objects.bulk_create(User(display_name="Member") for _ in range(count))


def test_creator_administers_group(api_client, user, peer):
    assert post_group(api_client, [peer]).json()["administratorId"] == str(user.id)


def test_repeated_creation_returns_first_group(api_client, peer):
    client_key = uuid4()
    first_group = post_group(api_client, [peer], clientKey=client_key).json()

    assert post_group(api_client, [peer], clientKey=client_key).json()["id"] == first_group["id"]


@pytest.mark.parametrize("title", ["", "a" * 81])
def test_title_outside_limits_is_refused(api_client, peer, title):
    assert "title" in post_group(api_client, [peer], title=title).json()["fieldErrors"]


def test_group_needs_second_member(api_client, user):
    assert post_group(api_client, [user]).json()["code"] == "chat_with_self"


def test_group_holds_200_members(api_client):
    assert len(post_group(api_client, create_users(199)).json()["memberIds"]) == 200


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_additions_never_exceed_200_members(create_api_client, user):
    group = create_group_chat(user, *create_users(198))
    first_user, second_user = create_users(2)
    first_client, second_client = create_api_client(user), create_api_client(user)

    run_concurrently(
        lambda: post_members(first_client, group, first_user), lambda: post_members(second_client, group, second_user)
    )

    assert group.members.count() == 200


def test_user_who_blocked_administrator_cannot_be_added(api_client, group, user):
    block = BlockFactory(blocked_user=user)

    assert post_members(api_client, group, block.blocker).json()["code"] == "user_unavailable"


def test_each_change_adds_line_to_conversation(api_client, peer_client, group, peer):
    new_user = UserFactory()
    api_client.put(f"/chats/{group.id}/title", {"title": "Suppliers"}, format="json")
    post_members(api_client, group, new_user)
    api_client.delete(f"/chats/{group.id}/members/{new_user.id}")
    peer_client.delete(f"/chats/{group.id}/members/{peer.id}")

    event_types = [line["eventType"] for line in api_client.get(f"/chats/{group.id}/messages").json()["results"]]

    assert event_types == ["created", "renamed", "member_added", "member_removed", "member_left"]


def test_each_added_member_gets_a_line(api_client, group):
    new_users = create_users(3)

    post_members(api_client, group, *new_users)

    lines = api_client.get(f"/chats/{group.id}/changes", {"after": group.change_sequence}).json()["results"]
    assert [line["eventUser"]["id"] for line in lines] == [str(new_user.id) for new_user in new_users]


def test_adding_several_members_publishes_one_event(api_client, group):
    with patch("apps.common.events.notify_consumers") as notify_consumers:
        post_members(api_client, group, *create_users(3))

    assert notify_consumers.call_count == 1


def test_repeated_addition_succeeds(api_client, group, peer):
    assert post_members(api_client, group, peer).status_code == 204


def test_member_cannot_rename(peer_client, group):
    assert peer_client.put(f"/chats/{group.id}/title", {"title": "Mine"}, format="json").status_code == 403


def test_member_cannot_add(peer_client, group):
    assert post_members(peer_client, group, UserFactory()).status_code == 403


def test_member_cannot_remove_another(peer_client, group, user):
    assert peer_client.delete(f"/chats/{group.id}/members/{user.id}").status_code == 403


def test_direct_chat_cannot_be_left(api_client, chat, user):
    assert api_client.delete(f"/chats/{chat.id}/members/{user.id}").status_code == 403


def test_longest_standing_member_takes_over(api_client, peer_client, group, user, peer):
    post_members(api_client, group, UserFactory())

    api_client.delete(f"/chats/{group.id}/members/{user.id}")

    assert peer_client.get(f"/chats/{group.id}").json()["administratorId"] == str(peer.id)


def test_suspended_member_does_not_become_administrator(user, peer):
    active_member = UserFactory()
    group = create_group_chat(user, peer, active_member)
    User.objects.filter(id=peer.id).update(suspended_at=timezone.now())

    leave_group(group, user)

    assert group.administrator == active_member


def test_texts_of_a_group_without_members_are_erased(group, user, peer):
    create_message(group, user, "confidential")

    leave_group(group, user, peer)

    assert set(group.messages.values_list("text", "search_text", "event_title", "chat__title")) == {("", "", "", "")}


def test_files_of_a_group_without_members_are_erased(group, user, peer):
    create_message(group, user, attachment_id=create_attachment(user, b"content").id)

    leave_group(group, user, peer)

    assert not Attachment.objects.exists()


def test_file_that_another_chat_shows_is_retained_after_the_group_is_erased(group, user, peer):
    attachment = create_attachment(user, b"content")
    for chat in (group, create_direct_chat(user)):
        create_message(chat, user, attachment_id=attachment.id)

    leave_group(group, user, peer)

    assert Attachment.objects.get() == attachment


def test_last_remaining_member_keeps_the_history(peer_client, group, user):
    create_message(group, user, "earlier")

    leave_group(group, user)

    assert "earlier" in peer_client.get(f"/chats/{group.id}/messages").text


def test_new_member_can_read_history(create_api_client, api_client, group, user):
    create_message(group, user, "earlier")
    new_user = UserFactory()

    post_members(api_client, group, new_user)

    assert "earlier" in create_api_client(new_user).get(f"/chats/{group.id}/messages").text


def test_history_is_not_unread_for_new_member(create_api_client, api_client, group, user):
    create_message(group, user)
    new_user = UserFactory()

    post_members(api_client, group, new_user)

    assert create_api_client(new_user).get(f"/chats/{group.id}").json()["unreadCount"] == 0


@pytest.mark.parametrize("path_suffix", ["/messages", "/changes?after=0", "/members", "/files"])
def test_removed_member_loses_conversation(api_client, peer_client, group, peer, path_suffix):
    api_client.delete(f"/chats/{group.id}/members/{peer.id}")

    assert peer_client.get(f"/chats/{group.id}{path_suffix}").status_code == 404


def test_removed_member_loses_files(api_client, peer_client, group, user, peer):
    attachment = create_attachment(user, b"content")
    create_message(group, user, attachment_id=attachment.id)

    api_client.delete(f"/chats/{group.id}/members/{peer.id}")

    assert peer_client.get(f"/attachments/{attachment.id}/content").status_code == 404


def test_groups_category_lists_only_groups(api_client, chat, group):
    listed_chats = api_client.get("/chats", {"category": "groups"}).json()["results"]

    assert [listed_chat["id"] for listed_chat in listed_chats] == [str(group.id)]
