from uuid import uuid4

from rest_framework.test import APIClient

from apps.common.tests.utilities import get_emailed_code

EMAIL = "ana@example.com"


def post_code_request(email=EMAIL, **fields):
    return APIClient().post("/auth/code", {"email": email, **fields}, format="json")


def request_code():
    challenge_id = post_code_request().json()["challengeId"]
    return challenge_id, get_emailed_code(EMAIL)


def post_code(challenge_id, code, **fields):
    device = {"deviceId": uuid4(), "deviceName": "Pixel 9", "platform": "android"}
    body = {"email": EMAIL, "challengeId": challenge_id, "code": code, "device": device}
    return APIClient().post("/auth/verify", {**body, "language": "en", "timeZone": "UTC", **fields}, format="json")
