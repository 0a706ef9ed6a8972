"""Captures the server's e-mail over SMTP and its pushes over HTTP, and shows them. Both listen on loopback only."""

import json
import re
from contextlib import suppress
from dataclasses import asdict, dataclass
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from django.template import Context, Engine

from dev.environment import INBOX_PORT, SMTP_PORT

LOOPBACK_ADDRESS = "127.0.0.1"
CODE_PATTERN = re.compile(r"^\d{6}$", re.MULTILINE)
PAGE_TEMPLATE = Engine().from_string(Path(__file__).with_name("inbox.html").read_text())


@dataclass(frozen=True)
class CapturedEmail:
    recipient: str
    subject: str
    body: str
    code: str | None
    attachments: list[str | None]


@dataclass(frozen=True)
class CapturedPush:
    recipient: str
    token: str
    title: str
    body: str
    data: dict[str, str]


captured_emails: list[CapturedEmail] = []
captured_pushes: list[CapturedPush] = []


class CaptureHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(["plain"])
        body = text_part.get_content().replace("\r\n", "\n") if text_part else ""
        code_match = CODE_PATTERN.search(body)
        email = CapturedEmail(
            recipient=envelope.rcpt_tos[0],
            subject=str(message["subject"]),
            body=body,
            code=code_match[0] if code_match else None,
            attachments=[part.get_filename() for part in message.iter_attachments()],
        )
        captured_emails.insert(0, email)
        print(f"{email.recipient}: {email.subject}" + (f" (code {email.code})" if email.code else ""), flush=True)
        return "250 OK"


class InboxRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        if self.path == "/emails":
            self.send_text("application/json", json.dumps([asdict(email) for email in captured_emails]))
        elif self.path == "/pushes":
            self.send_text("application/json", json.dumps([asdict(push) for push in captured_pushes]))
        else:
            context = Context({"emails": captured_emails, "pushes": captured_pushes}, use_l10n=False)
            self.send_text("text/html", PAGE_TEMPLATE.render(context))

    def do_POST(self) -> None:
        push = CapturedPush(**json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        captured_pushes.insert(0, push)
        self.send_text("application/json", "{}")

    def do_DELETE(self) -> None:
        captured_emails.clear()
        captured_pushes.clear()
        self.send_text("application/json", "[]")

    def send_text(self, content_type: str, text: str) -> None:
        self.send_response(200)
        self.send_header("Content-Type", f"{content_type}; charset=utf-8")
        self.end_headers()
        self.wfile.write(text.encode())

    def log_message(self, format: str, *args: object) -> None:
        """Suppress the access log, because the page reloads every two seconds."""


if __name__ == "__main__":
    Controller(CaptureHandler(), hostname=LOOPBACK_ADDRESS, port=SMTP_PORT, ready_timeout=30).start()
    print(f"Captured mail and pushes: http://{LOOPBACK_ADDRESS}:{INBOX_PORT}", flush=True)
    with suppress(KeyboardInterrupt):
        ThreadingHTTPServer((LOOPBACK_ADDRESS, INBOX_PORT), InboxRequestHandler).serve_forever()
