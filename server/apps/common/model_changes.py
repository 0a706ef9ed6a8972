from collections.abc import Mapping

from django.db.models import Model


def apply_changes(instance: Model, changes: Mapping[str, object]) -> None:
    for field_name, value in changes.items():
        setattr(instance, field_name, value)
