from itertools import chain
from typing import Any

from django.core.management import BaseCommand, CommandError

from apps.signing.evidence_checks import find_broken_documents, find_changed_files


class Command(BaseCommand):
    help = "Check every stored file against its SHA-256, and every document's audit chain."

    def handle(self, *args: Any, **options: Any) -> str:
        problem_count = 0
        for problem in chain(find_changed_files(), find_broken_documents()):
            self.stdout.write(problem)
            problem_count += 1
        if problem_count:
            raise CommandError(f"Failed checks: {problem_count}.")
        return "Every stored file and audit chain is intact."
