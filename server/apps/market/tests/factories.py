import factory

from apps.accounts.tests.factories import UserFactory
from apps.attachments.tests.factories import create_photo
from apps.market.models import Listing


class ListingFactory(factory.django.DjangoModelFactory):
    """Pass `photo_count` to give the listing stored photos."""

    class Meta:
        model = Listing
        skip_postgeneration_save = True

    seller = factory.SubFactory(UserFactory)
    title = "House espresso"
    price_minor = 1850
    currency = "USD"
    category = "food"

    @factory.post_generation
    def photo_count(self, create, extracted, **kwargs):
        for index in range(extracted or 0):
            self.photos.create(attachment=create_photo(self.seller), index=index)
