from typing import Any

from rest_framework import serializers

from apps.accounts.models import IdentifierType
from apps.accounts.phone_numbers import normalize_phone_number
from apps.accounts.serializers import VerificationCodeField
from apps.accounts.services.authorization import EmailAction
from apps.common.serializers import CamelCaseSerializer, EmailAddressField


class IdentifierSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(IdentifierType.choices)
    value = serializers.CharField()
    is_primary = serializers.BooleanField()
    is_discoverable = serializers.BooleanField()
    verified_at = serializers.DateTimeField(allow_null=True)


class IdentifierListSerializer(CamelCaseSerializer):
    identifiers = IdentifierSerializer(many=True)
    max_email_count = serializers.IntegerField()
    max_phone_number_count = serializers.IntegerField()
    is_sms_configured = serializers.BooleanField()


class AuthorizationCodeSerializer(CamelCaseSerializer):
    action = serializers.ChoiceField([action.value for action in EmailAction])
    email = EmailAddressField(help_text="The address that the action applies to.")
    recipient_id = serializers.UUIDField(help_text="The account's verified address that receives the code.")


class EmailAuthorizationSerializer(CamelCaseSerializer):
    recipient_id = serializers.UUIDField()
    code = VerificationCodeField()


class AddEmailSerializer(CamelCaseSerializer):
    email = EmailAddressField()
    is_discoverable = serializers.BooleanField(default=True)
    authorization = EmailAuthorizationSerializer()


class AddPhoneNumberSerializer(CamelCaseSerializer):
    phone_number = serializers.CharField(max_length=64)
    region = serializers.RegexField(
        r"^[A-Z]{2}$", default=None, allow_null=True, help_text="The region of a number without a country code."
    )
    is_discoverable = serializers.BooleanField(default=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        phone_number = normalize_phone_number(attrs["phone_number"], attrs["region"])
        if phone_number is None:
            raise serializers.ValidationError({"phoneNumber": "Expected a full phone number."}, code="invalid")
        return {"phone_number": phone_number, "is_discoverable": attrs["is_discoverable"]}


class UpdateIdentifierSerializer(CamelCaseSerializer):
    is_discoverable = serializers.BooleanField()


class VerifyIdentifierSerializer(CamelCaseSerializer):
    code = VerificationCodeField()


class MakePrimarySerializer(CamelCaseSerializer):
    authorization = EmailAuthorizationSerializer()


class RemoveIdentifierSerializer(CamelCaseSerializer):
    authorization = EmailAuthorizationSerializer(default=None, allow_null=True)
