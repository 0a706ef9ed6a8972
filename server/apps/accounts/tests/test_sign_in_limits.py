from threading import Barrier

import pytest

from apps.accounts.services.sign_in import CODE_REQUESTS_PER_IP_ADDRESS
from apps.accounts.tests.sign_in_requests import IP_ADDRESS, post_code, post_code_request, request_code
from apps.common.tests.utilities import create_wrong_code, run_concurrently

OTHER_IP_ADDRESSES = ["203.0.113.1", "203.0.113.2", "203.0.113.3"]


def post_wrong_codes(*, ip_address, count):
    challenge_id, code = request_code(ip_address)
    for _ in range(count):
        post_code(challenge_id, create_wrong_code(code), ip_address)


def test_one_network_sends_an_address_at_most_five_codes(mailoutbox):
    for _ in range(6):
        post_code_request()

    assert len(mailoutbox) == 5


def test_all_networks_send_an_address_at_most_fifteen_codes(mailoutbox):
    for index in range(16):
        post_code_request(ip_address=f"203.0.113.{index}")

    assert len(mailoutbox) == 15


@pytest.mark.parametrize("ip_address_template", ["203.0.113.1", "2001:db8::{index}"])
def test_code_requests_of_another_network_do_not_block_sign_in(ip_address_template):
    for index in range(20):
        post_code_request(ip_address=ip_address_template.format(index=index))

    assert post_code_request().status_code == 200


def test_wrong_codes_of_one_network_are_limited_across_challenges():
    for _ in range(2):
        post_wrong_codes(ip_address=IP_ADDRESS, count=5)

    assert post_code(*request_code()).json()["code"] == "rate_limited"


def test_wrong_codes_are_limited_across_networks():
    for ip_address in OTHER_IP_ADDRESSES:
        post_wrong_codes(ip_address=ip_address, count=10)

    assert post_code(*request_code()).json()["code"] == "rate_limited"


def test_wrong_codes_of_another_network_do_not_block_sign_in():
    post_wrong_codes(ip_address=OTHER_IP_ADDRESSES[0], count=40)

    assert post_code(*request_code()).status_code == 200


def test_code_requests_are_limited_per_ip_address():
    CODE_REQUESTS_PER_IP_ADDRESS.consume(IP_ADDRESS, amount=CODE_REQUESTS_PER_IP_ADDRESS.max_count)

    assert post_code_request().json()["code"] == "rate_limited"


@pytest.mark.usefixtures("transactional_db")
def test_requests_of_one_ip_address_reach_the_smtp_server_concurrently(monkeypatch):
    barrier = Barrier(2, timeout=20)
    monkeypatch.setattr("django.core.mail.EmailMessage.send", lambda message: barrier.wait())

    responses = run_concurrently(post_code_request, lambda: post_code_request("tom@example.com"))

    assert [response.status_code for response in responses] == [200, 200]
