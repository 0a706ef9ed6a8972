"""Development defaults for the environment variables that production requires."""

import os
from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
environ.Env.read_env(SERVER_DIRECTORY.parent / ".env")

DATA_DIRECTORY = Path(os.environ.setdefault("DEV_DATA_DIRECTORY", str(SERVER_DIRECTORY / ".data")))
API_PORT = int(os.environ.setdefault("API_PORT", "8000"))
SMTP_PORT = int(os.environ.setdefault("SMTP_PORT", "8025"))
INBOX_PORT = int(os.environ.setdefault("INBOX_PORT", "8026"))

DEFAULT_VARIABLES = {
    "SECRET_KEY": "development-secret-key-that-protects-nothing",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "DATABASE_URL": "postgresql:///handsel",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "STORAGE_DIRECTORY": str(DATA_DIRECTORY / "files"),
    "SMTP_URL": f"smtp://127.0.0.1:{SMTP_PORT}",
    "SENDER_EMAIL": "Handsel <no-reply@handsel.example>",
    "SUPPORT_EMAIL": "support@handsel.example",
    "SMS_GATEWAY_ADDRESS": "{number}@sms.handsel.example",
    "SEAL_KEY_PATH": str(DATA_DIRECTORY / "seal.p12"),
    "SEAL_KEY_PASSWORD": "development",
}

for name, value in DEFAULT_VARIABLES.items():
    os.environ.setdefault(name, value)
