from django.apps import AppConfig


class SigningConfig(AppConfig):
    name = "apps.signing"

    def ready(self) -> None:
        from apps.attachments.selectors import register_access_rule
        from apps.signing import receivers  # noqa: F401
        from apps.signing.selectors import is_file_of_visible_document

        register_access_rule(is_file_of_visible_document)
