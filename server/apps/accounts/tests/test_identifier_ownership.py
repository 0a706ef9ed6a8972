import pytest

from apps.accounts.models import Identifier, User
from apps.accounts.tests import sign_in_requests
from apps.accounts.tests.factories import IdentifierFactory, UserFactory
from apps.accounts.tests.sign_in_requests import post_code, post_code_request, request_code
from apps.common.tests.utilities import create_wrong_code, get_recipients, run_concurrently

EMAIL = "sales@example.com"
MOVABLE_IDENTIFIERS = [{"value": EMAIL}, {"type": "phone", "value": "+12025550143"}]


def get_holders(value):
    return list(User.objects.filter(identifiers__value=value, identifiers__verified_at__isnull=False))


def test_unverified_identifier_does_not_block_another_account(ana, tom):
    IdentifierFactory(user=tom.user, value=EMAIL, verified_at=None)

    ana.verify(IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None))

    assert get_holders(EMAIL) == [ana.user]


def test_unverified_address_does_not_block_signing_up(tom):
    IdentifierFactory(user=tom.user, value=sign_in_requests.EMAIL, verified_at=None)

    assert post_code(*request_code()).json()["userId"] != str(tom.user.id)


@pytest.mark.parametrize("fields", MOVABLE_IDENTIFIERS)
def test_identifier_moves_to_whoever_verifies_it(ana, tom, fields):
    IdentifierFactory(user=tom.user, **fields)

    ana.verify(IdentifierFactory(user=ana.user, verified_at=None, **fields))

    assert get_holders(fields["value"]) == [ana.user]


@pytest.mark.parametrize("fields", MOVABLE_IDENTIFIERS)
def test_former_holder_is_notified_of_a_move(ana, tom, fields):
    IdentifierFactory(user=tom.user, **fields)

    ana.verify(IdentifierFactory(user=ana.user, verified_at=None, **fields))

    assert get_recipients("moved to another") == ["tom@example.com"]


def test_primary_address_never_moves(ana, tom):
    response = ana.verify(IdentifierFactory(user=ana.user, value="tom@example.com", verified_at=None))

    assert (response.json()["code"], get_holders("tom@example.com")) == ("primary_of_another_account", [tom.user])


def test_taken_and_free_addresses_get_the_same_responses_until_the_right_code(ana, tom):
    def record_responses(email):
        added = ana.add_email(email)
        identifier = Identifier.objects.get(id=added.json()["id"])
        refusal = ana.submit_code(identifier, create_wrong_code(ana.request_code(identifier))).json()
        return added.status_code, added.json() | {"id": None, "value": None}, refusal["code"], refusal["params"]

    assert record_responses("tom@example.com") == record_responses("nobody@example.com")


@pytest.mark.usefixtures("transactional_db")
@pytest.mark.parametrize("fields", MOVABLE_IDENTIFIERS)
def test_concurrent_verifications_leave_one_holder(ana, tom, fields):
    ana_claim, tom_claim = (IdentifierFactory(user=user, verified_at=None, **fields) for user in (ana.user, tom.user))
    ana_code, tom_code = ana.request_code(ana_claim), tom.request_code(tom_claim)

    responses = run_concurrently(
        lambda: ana.submit_code(ana_claim, ana_code), lambda: tom.submit_code(tom_claim, tom_code)
    )

    assert ([response.status_code for response in responses], len(get_holders(fields["value"]))) == ([200, 200], 1)


@pytest.mark.usefixtures("transactional_db")
def test_move_during_a_primary_change_leaves_each_account_a_primary(ana, tom):
    secondary = IdentifierFactory(user=tom.user, value=EMAIL)
    claim = IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None)
    code, authorization = ana.request_code(claim), tom.authorize("make_primary", EMAIL)

    responses = run_concurrently(
        lambda: ana.submit_code(claim, code),
        lambda: tom.post(f"{secondary.id}/make-primary", authorization=authorization),
    )

    assert [response.status_code for response in responses].count(200) == 1
    assert Identifier.objects.filter(is_primary=True).count() == 2


class TestSignInWithSecondaryAddress:
    @pytest.fixture(autouse=True)
    def _add_secondary_address(self, tom):
        IdentifierFactory(user=tom.user, value=sign_in_requests.EMAIL)

    def test_code_request_does_not_reveal_it(self):
        assert post_code_request().json().keys() == {"challengeId"}

    def test_right_code_is_told_to_use_the_primary(self):
        assert post_code(*request_code()).json()["code"] == "secondary_email"

    def test_refusal_does_not_name_the_primary(self):
        assert "tom@" not in post_code(*request_code()).text

    def test_same_code_then_starts_a_new_account(self, tom):
        challenge_id, code = request_code()
        post_code(challenge_id, code)

        new_user_id = post_code(challenge_id, code, startsNewAccount=True).json()["userId"]

        assert get_holders(sign_in_requests.EMAIL) == [User.objects.exclude(id=tom.user.id).get(id=new_user_id)]

    def test_new_account_is_reported_to_the_former_holder(self):
        post_code(*request_code(), startsNewAccount=True)

        assert get_recipients("moved to another") == ["tom@example.com"]

    def test_wrong_code_cannot_take_the_address(self, tom):
        challenge_id, code = request_code()

        post_code(challenge_id, create_wrong_code(code), startsNewAccount=True)

        assert get_holders(sign_in_requests.EMAIL) == [tom.user]


def test_new_account_request_for_a_primary_address_signs_in_to_its_account():
    user = UserFactory(email__value=sign_in_requests.EMAIL)

    assert post_code(*request_code(), startsNewAccount=True).json()["userId"] == str(user.id)
