from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError

from apps.accounts.services.ownership import find_account
from apps.privacy.archive.contents import write_archive


class Command(BaseCommand):
    help = "Write the data export of an account that cannot use the app, such as a suspended one."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email", type=str.lower, help="The account's primary address.")
        parser.add_argument("output_path", type=Path, help="The ZIP file to create.")

    def handle(self, *args: Any, email: str, output_path: Path, **options: Any) -> str:
        user = find_account(email)
        if user is None:
            raise CommandError(f"No account has the primary address email={email}.")
        if output_path.exists():
            raise CommandError(f"output_path={output_path} exists.")
        with output_path.open("wb") as file:
            write_archive(user=user, file=file)
        return f"Created {output_path}."
