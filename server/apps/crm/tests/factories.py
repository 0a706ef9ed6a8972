from datetime import timedelta

import factory
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.crm.models import Client, Deal, Task


class ClientFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Client

    owner = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Client {index}")


class DealFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Deal

    owner = factory.SubFactory(UserFactory)
    client = factory.SubFactory(ClientFactory, owner=factory.SelfAttribute("..owner"))
    title = factory.Sequence(lambda index: f"Deal {index}")
    amount_minor = 100_000
    currency = "USD"


class TaskFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Task

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Task {index}")
    due_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))
