from dataclasses import dataclass
from uuid import uuid4

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.actor import Actor
from apps.accounts.models import IdentifierType, User
from apps.accounts.services.profile import update_profile
from apps.accounts.services.sign_in import create_account


@dataclass(frozen=True)
class Person:
    display_name: str
    company: str
    email: str
    phone_number: str = ""


PEOPLE = {
    "ana": Person("Ana Solís", "Solís Roasters", "ana@solis-roasters.example", "+12025550178"),
    "maya": Person("Maya Okafor", "Northwind Hotels", "maya@northwind.example"),
    "daniel": Person("Daniel Reyes", "Reyes Catering", "daniel@reyes.example", "+12025550143"),
    "nina": Person("Nina Petrova", "Harbor Café", "nina@harbor-cafe.example", "+442079460958"),
    "luca": Person("Luca Ferri", "Ferri Studio", "luca@ferri.example"),
    "tom": Person("Tom Becker", "Becker Packaging", "tom@becker.example"),
}

Actors = dict[str, Actor]


def get_sample_users() -> QuerySet[User]:
    emails = [person.email for person in PEOPLE.values()]
    return User.objects.filter(identifiers__value__in=emails, identifiers__is_primary=True).order_by("created_at")


def create_actor(person: Person) -> Actor:
    user = create_account(email=person.email, language="en", time_zone="America/New_York")
    update_profile(user=user, display_name=person.display_name, company=person.company)
    if person.phone_number:
        user.identifiers.create(type=IdentifierType.PHONE, value=person.phone_number, verified_at=timezone.now())
    session = user.device_sessions.create(device_id=uuid4(), device_name="iPhone 16", platform="ios")
    return Actor(user=user, device_session=session, ip_address="192.0.2.10")
