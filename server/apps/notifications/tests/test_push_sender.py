import json
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

from apps.notifications import push_sender
from apps.notifications.push_sender import GatewayPushSender, PushFailedError, PushTokenExpiredError


class GatewayRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.received_requests.append({"authorization": self.headers["Authorization"], "body": body})
        self.server.can_respond.wait()
        self.send_response(self.server.response_status)
        self.send_header("Location", "/redirected")
        self.end_headers()

    def log_message(self, *_arguments):
        """Suppress the access log."""


@pytest.fixture
def gateway(settings):
    server = ThreadingHTTPServer(("127.0.0.1", 0), GatewayRequestHandler)
    server.received_requests = []
    server.response_status = 202
    server.can_respond = Event()
    server.can_respond.set()
    settings.PUSH_GATEWAY_URL = f"http://127.0.0.1:{server.server_port}/push"
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield server
    server.can_respond.set()
    server.shutdown()
    server.server_close()


@pytest.fixture
def timed_out_sender(gateway, monkeypatch):
    sender = GatewayPushSender()
    gateway.can_respond.clear()
    with monkeypatch.context() as patch:
        patch.setattr(push_sender, "GATEWAY_TIMEOUT_SECONDS", 0.1)
        with pytest.raises(PushFailedError):
            send_push(sender)
    gateway.can_respond.set()
    return sender


def send_push(sender, title="Ana Solís"):
    sender.send("apns:0a1b", title, "hello", {"path": "chats/1"})


def test_posts_push_as_json(gateway):
    send_push(GatewayPushSender())

    expected_body = {"token": "apns:0a1b", "title": "Ana Solís", "body": "hello", "data": {"path": "chats/1"}}
    assert [request["body"] for request in gateway.received_requests] == [expected_body]


@pytest.mark.parametrize(("gateway_token", "expected_header"), [("secret", "Bearer secret"), ("", None)])
def test_sends_configured_bearer_token(gateway, settings, gateway_token, expected_header):
    settings.PUSH_GATEWAY_TOKEN = gateway_token

    send_push(GatewayPushSender())

    assert gateway.received_requests[0]["authorization"] == expected_header


@pytest.mark.parametrize("status", [307, 401, 429, 503])
def test_status_outside_2xx_is_retryable_failure(gateway, status):
    gateway.response_status = status

    with pytest.raises(PushFailedError, match=str(status)):
        send_push(GatewayPushSender())


def test_status_410_reports_expired_token(gateway):
    gateway.response_status = 410

    with pytest.raises(PushTokenExpiredError):
        send_push(GatewayPushSender())


def test_timeout_opens_circuit(timed_out_sender):
    with pytest.raises(PushFailedError, match="circuit"):
        send_push(timed_out_sender)


def test_circuit_closes_after_cooldown(gateway, timed_out_sender, time_machine):
    time_machine.shift(timedelta(seconds=30))

    send_push(timed_out_sender, title="After the cooldown")

    assert "After the cooldown" in [request["body"]["title"] for request in gateway.received_requests]
