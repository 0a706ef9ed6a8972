from typing import Any

import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError

from dev.databases import drop_database


class Command(BaseCommand):
    help = "Drop the database and the Redis keys of an end-to-end test server."

    def handle(self, *args: Any, **options: Any) -> None:
        if settings.SETTINGS_MODULE != "dev.e2e_settings":
            raise CommandError(f"Expected the settings module dev.e2e_settings, got {settings.SETTINGS_MODULE}.")

        drop_database()
        client = redis.Redis.from_url(settings.REDIS_URL)
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
            client.delete(key)
