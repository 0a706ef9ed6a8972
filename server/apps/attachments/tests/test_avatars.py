import pytest

from apps.accounts.tests.factories import UserFactory
from apps.attachments.tests.factories import create_attachment, create_photo


@pytest.fixture
def put_avatar(create_api_client, user):
    api_client = create_api_client(user)
    return lambda attachment_id: api_client.put("/me/avatar", {"attachmentId": attachment_id}, format="json")


def test_other_members_can_load_avatar(create_api_client, put_avatar, user):
    avatar_url = put_avatar(create_photo(user).id).json()["avatarUrl"]

    assert create_api_client(UserFactory()).get(avatar_url).status_code == 200


def test_removing_avatar_deletes_its_photo(put_avatar, user):
    put_avatar(create_photo(user).id)

    put_avatar(None)

    assert not user.attachments.exists()


def test_file_that_is_not_a_photo_is_refused(put_avatar, user):
    assert put_avatar(create_attachment(user, b"content").id).status_code == 404
