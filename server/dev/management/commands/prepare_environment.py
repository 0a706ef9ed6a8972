from typing import Any

import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command

from apps.signing.sealing.keys import create_seal_key
from dev.databases import create_missing_database
from dev.environment import DATA_DIRECTORY


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the seal key and the database if they are missing, and migrate."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5).ping()
        except redis.RedisError as error:
            raise CommandError(f"Start Redis or correct REDIS_URL in .env: {error}") from error

        DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
        if not settings.SEAL_KEY_PATH.exists():
            create_seal_key(
                path=settings.SEAL_KEY_PATH, password=settings.SEAL_KEY_PASSWORD, common_name="Handsel development"
            )
        create_missing_database()
        call_command("migrate", verbosity=0)
