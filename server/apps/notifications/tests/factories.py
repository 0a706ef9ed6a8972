import factory

from apps.accounts.tests.factories import DeviceSessionFactory
from apps.notifications.models import PushToken


class PushTokenFactory(factory.django.DjangoModelFactory):
    """A signed-in device that can receive pushes. Pass `session__user=…` to choose its owner."""

    class Meta:
        model = PushToken

    session = factory.SubFactory(DeviceSessionFactory)
    token = factory.Sequence(lambda index: f"apns:token-{index}")
