from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand
from django.db import connection, transaction

from apps.chats.models import Chat

INSERT_COPIES = """
INSERT INTO chats_message
SELECT copy.* FROM chats_message original, generate_series(1, %(count)s) number, jsonb_populate_record(
    original,
    jsonb_build_object(
        'id', gen_random_uuid(),
        'client_key', gen_random_uuid(),
        'sequence', %(change_sequence)s + number,
        'change_sequence', %(change_sequence)s + number
    )
) copy
WHERE original.id = %(message_id)s
"""


class Command(BaseCommand):
    help = "Append `count` copies of a chat's last message."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("chat_id")
        parser.add_argument("count", type=int)

    @transaction.atomic
    def handle(self, *args: Any, chat_id: str, count: int, **options: Any) -> None:
        chat = Chat.objects.select_for_update().get(id=chat_id)
        parameters = {"count": count, "change_sequence": chat.change_sequence, "message_id": chat.last_message_id}
        with connection.cursor() as cursor:
            cursor.execute(INSERT_COPIES, parameters)
            cursor.execute("ANALYZE chats_message")
        chat.change_sequence += count
        chat.last_message = chat.messages.get(sequence=chat.change_sequence)
        chat.save()
