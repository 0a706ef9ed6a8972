from typing import Any

from django.core.management import BaseCommand, CommandError, call_command
from django.test import override_settings

from apps.common.models import OutgoingEmail
from dev.sample_data.chats import create_chats, mark_earlier_messages_read
from dev.sample_data.clock import travel_back
from dev.sample_data.crm import create_crm
from dev.sample_data.documents import create_documents
from dev.sample_data.market import create_market
from dev.sample_data.people import PEOPLE, create_actor, get_sample_users


class Command(BaseCommand):
    help = "Load a sample coffee roaster, its clients and its suppliers."

    @override_settings(EMAIL_BACKEND="django.core.mail.backends.locmem.EmailBackend", PUSH_SENDER_CLASS=None)
    def handle(self, *args: Any, **options: Any) -> str:
        call_command("prepare_environment")
        if user := get_sample_users().first():
            raise CommandError(f"The sample account {user.display_name!r} exists already. Drop the database to reload.")

        with travel_back(days=40):
            actors = {name: create_actor(person) for name, person in PEOPLE.items()}
        create_chats(actors)
        create_documents(actors)
        create_market(actors)
        create_crm(actors)
        mark_earlier_messages_read()
        OutgoingEmail.objects.filter(recipient__in=[person.email for person in PEOPLE.values()]).delete()
        return 'Loaded. Choose Ana Solís under "Test logins" on the sign-in screen.'
