from uuid import uuid4

from rest_framework.test import APIClient

from apps.common.tests.utilities import get_emailed_code

EMAIL = "ana@example.com"
IP_ADDRESS = "192.0.2.1"


def post_code_request(email=EMAIL, ip_address=IP_ADDRESS, **fields):
    return APIClient(REMOTE_ADDR=ip_address).post("/auth/code", {"email": email, **fields}, format="json")


def request_code(ip_address=IP_ADDRESS):
    challenge_id = post_code_request(ip_address=ip_address).json()["challengeId"]
    return challenge_id, get_emailed_code(EMAIL)


def post_code(challenge_id, code, ip_address=IP_ADDRESS, **fields):
    device = {"deviceId": uuid4(), "deviceName": "Pixel 9", "platform": "android"}
    body = {"email": EMAIL, "challengeId": challenge_id, "code": code, "device": device, "language": "en"}
    return APIClient(REMOTE_ADDR=ip_address).post("/auth/verify", {**body, "timeZone": "UTC", **fields}, format="json")
