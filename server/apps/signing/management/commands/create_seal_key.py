from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError

from apps.signing.sealing.keys import create_seal_key


class Command(BaseCommand):
    help = "Create a self-issued seal key at SEAL_KEY_PATH, encrypted with SEAL_KEY_PASSWORD."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--name", default="Handsel", help="The name that PDF readers show for the seal.")

    def handle(self, *args: Any, name: str, **options: Any) -> str:
        path = settings.SEAL_KEY_PATH
        if not settings.SEAL_KEY_PASSWORD:
            raise CommandError("Expected a non-empty SEAL_KEY_PASSWORD.")
        try:
            create_seal_key(path=path, password=settings.SEAL_KEY_PASSWORD, common_name=name)
        except FileExistsError as error:
            raise CommandError(f"SEAL_KEY_PATH={path} exists. To replace the key, move that file first.") from error
        return f"Created {path}."
