from typing import Any

from rest_framework import serializers

from apps.common.serializers import SingleLineField
from apps.crm.models import MAX_NOTES_LENGTH, MAX_PHONE_LENGTH
from apps.crm.phone_numbers import is_phone_number

MAX_QUERY_LENGTH = 200


class PhoneField(SingleLineField):
    """A phone number as its owner wrote it. It is only shown and dialled, so it needs no country code."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PHONE_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        phone = super().to_internal_value(data)
        if not is_phone_number(phone):
            raise serializers.ValidationError("Expected a phone number.", code="invalid")
        return phone


class NotesField(serializers.CharField):
    """Optional text of several lines, each ended by a line feed."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NOTES_LENGTH, allow_blank=True, default="", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return "\n".join(super().to_internal_value(data).splitlines())


class SearchQueryField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="", **kwargs)
