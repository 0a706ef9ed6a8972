from django.apps import AppConfig


class MarketConfig(AppConfig):
    name = "apps.market"

    def ready(self) -> None:
        from apps.accounts.signals import profile_updated
        from apps.attachments.selectors import register_access_rule
        from apps.market.selectors import is_photo_of_visible_listing
        from apps.market.services import update_seller_search_text

        register_access_rule(is_photo_of_visible_listing)
        profile_updated.connect(update_seller_search_text)
