from uuid import uuid4

import factory
from django.utils import timezone

from apps.accounts.models import Block, DeviceSession, Identifier, User


class IdentifierFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Identifier

    type = "email"
    value = factory.Sequence(lambda index: f"member{index}@example.com")
    verified_at = factory.LazyFunction(timezone.now)


class UserFactory(factory.django.DjangoModelFactory):
    """Pass `email__value="…"` to choose the primary address."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    display_name = factory.Sequence(lambda index: f"Member {index}")
    email = factory.RelatedFactory(IdentifierFactory, factory_related_name="user", is_primary=True)


class DeviceSessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DeviceSession

    user = factory.SubFactory(UserFactory)
    device_id = factory.LazyFunction(uuid4)
    device_name = "iPhone 16"
    platform = "ios"


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked_user = factory.SubFactory(UserFactory)
