from django.apps import AppConfig


class OrdersConfig(AppConfig):
    name = "apps.orders"

    def ready(self) -> None:
        from apps.accounts.signals import profile_updated
        from apps.attachments.selectors import register_access_rule
        from apps.orders.selectors import is_cover_of_visible_order
        from apps.orders.services.accounts import update_party_search_text

        register_access_rule(is_cover_of_visible_order)
        profile_updated.connect(update_party_search_text)
