from argparse import ArgumentParser
from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand
from django.db.models import F

from apps.chats.models import Message


class Command(BaseCommand):
    help = "Subtract DAY_COUNT days from the sent_at of each message."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("ages", nargs="+", metavar="MESSAGE_ID=DAY_COUNT")

    def handle(self, *args: Any, ages: list[str], **options: Any) -> None:
        for message_id, day_count in (age.split("=") for age in ages):
            Message.objects.filter(id=message_id).update(sent_at=F("sent_at") - timedelta(days=int(day_count)))
