from typing import Any

from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.common.serializers import CamelCaseSerializer, EmailAddressField

MAX_HASHES_PER_REQUEST = 1000


class EmailLookupSerializer(CamelCaseSerializer):
    email = EmailAddressField()


class EmailLookupResultSerializer(CamelCaseSerializer):
    user = UserSerializer(allow_null=True)


class HashListField(serializers.ListField):
    child = serializers.RegexField(r"^[0-9a-f]{64}$")

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        # ListField checks max_length only after it has validated every item.
        if len(data) > MAX_HASHES_PER_REQUEST:
            self.fail("max_length", max_length=MAX_HASHES_PER_REQUEST)
        return super().run_child_validation(data)


class MatchContactsSerializer(CamelCaseSerializer):
    hashes = HashListField(
        max_length=MAX_HASHES_PER_REQUEST, help_text="The SHA-256 of each E.164 number and lower-case address."
    )


class ContactMatchSerializer(CamelCaseSerializer):
    hash = serializers.CharField()
    user = UserSerializer()


class ContactMatchListSerializer(CamelCaseSerializer):
    matches = ContactMatchSerializer(many=True)
