from typing import Any

from django.conf import settings
from rest_framework import serializers

from apps.accounts.models import MAX_COMPANY_LENGTH, MAX_DISPLAY_NAME_LENGTH, DevicePlatform, User
from apps.accounts.selectors import get_primary_email
from apps.accounts.services.verification import CODE_LENGTH
from apps.common.serializers import (
    TIME_ZONE_NAMES,
    CamelCaseSerializer,
    EmailAddressField,
    SingleLineField,
    TimeZoneField,
)


class VerificationCodeField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(rf"^[0-9]{{{CODE_LENGTH}}}$", **kwargs)


class UserSerializer(CamelCaseSerializer):
    """What any member may see of another."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    company = serializers.CharField()
    avatar_url = serializers.SerializerMethodField()
    is_deleted = serializers.BooleanField()

    def get_avatar_url(self, user: User) -> str | None:
        return f"/attachments/{user.avatar_attachment_id}/thumbnail" if user.avatar_attachment_id else None


class CurrentUserSerializer(UserSerializer):
    email = serializers.SerializerMethodField()
    language = serializers.ChoiceField(settings.LANGUAGES)
    time_zone = serializers.CharField()
    created_at = serializers.DateTimeField()

    def get_email(self, user: User) -> str:
        return get_primary_email(user)


class UpdateProfileSerializer(CamelCaseSerializer):
    display_name = SingleLineField(max_length=MAX_DISPLAY_NAME_LENGTH)
    company = SingleLineField(max_length=MAX_COMPANY_LENGTH, allow_blank=True)
    language = serializers.ChoiceField(settings.LANGUAGES)
    time_zone = TimeZoneField()


class SignInCodeSerializer(CamelCaseSerializer):
    email = EmailAddressField()
    language = serializers.ChoiceField(settings.LANGUAGES, default="en")
    previous_challenge_id = serializers.UUIDField(default=None, allow_null=True)


class SignInChallengeSerializer(CamelCaseSerializer):
    challenge_id = serializers.UUIDField()


class DeviceDescriptionSerializer(CamelCaseSerializer):
    device_id = serializers.UUIDField()
    device_name = SingleLineField(max_length=100)
    platform = serializers.ChoiceField(DevicePlatform.choices)


class SignInSerializer(CamelCaseSerializer):
    email = EmailAddressField()
    challenge_id = serializers.UUIDField()
    code = VerificationCodeField()
    device = DeviceDescriptionSerializer()
    language = serializers.ChoiceField(settings.LANGUAGES)
    time_zone = serializers.CharField(help_text="Replaced by UTC unless it is an IANA time zone name.")
    starts_new_account = serializers.BooleanField(
        default=False, help_text="Takes a secondary address from the account that has it."
    )

    def validate_time_zone(self, name: str) -> str:
        # A phone can report an offset such as GMT+05:30, or a zone that is newer than the server's tzdata.
        return name if name in TIME_ZONE_NAMES else "UTC"


class SessionTokensSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class DeviceSessionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField()
    platform = serializers.ChoiceField(DevicePlatform.choices)
    is_current = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField()


class AccountSummarySerializer(CamelCaseSerializer):
    email_count = serializers.IntegerField()
    phone_count = serializers.IntegerField()
    device_count = serializers.IntegerField()
