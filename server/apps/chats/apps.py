from django.apps import AppConfig


class ChatsConfig(AppConfig):
    name = "apps.chats"

    def ready(self) -> None:
        from apps.attachments.selectors import register_access_rule
        from apps.chats.selectors import is_attached_to_visible_message

        register_access_rule(is_attached_to_visible_message)
