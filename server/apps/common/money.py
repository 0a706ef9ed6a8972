"""Amounts are integers in the minor unit of their currency. Nothing here uses a float."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

import iso4217
from django.db import models
from django.utils import formats, translation
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer

MAX_AMOUNT_MINOR = 10**12
# Funds and accounting units have minor digits in ISO 4217, but nobody pays in them.
NON_PAYMENT_CODES = {"BOV", "CHE", "CHW", "COU", "MXV", "USN", "UYI", "UYW", "XAD"}


@dataclass(frozen=True)
class Currency:
    code: str
    minor_digit_count: int


CURRENCIES: dict[str, Currency] = {
    entry.code: Currency(code=entry.code, minor_digit_count=entry.exponent)
    for entry in sorted(iso4217.Currency, key=lambda entry: entry.code)
    if entry.exponent is not None and entry.code not in NON_PAYMENT_CODES
}


def format_money(*, amount_minor: int, currency: str, language: str) -> str:
    """Return text such as "1,500.00 USD", for e-mails, pushes and exports."""
    digit_count = CURRENCIES[currency].minor_digit_count
    amount = Decimal(amount_minor).scaleb(-digit_count)
    with translation.override(language):
        return f"{formats.number_format(amount, decimal_pos=digit_count, force_grouping=True)} {currency}"


def build_amount_constraint(*, field_name: str, name: str) -> models.CheckConstraint:
    """Limit a `BigIntegerField` to 0..MAX_AMOUNT_MINOR."""
    return models.CheckConstraint(condition=models.Q(**{f"{field_name}__range": (0, MAX_AMOUNT_MINOR)}), name=name)


class AmountMinorField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_AMOUNT_MINOR, **kwargs)


@extend_schema_field({"type": "string", "pattern": r"^\d+$"})
class AmountSumField(serializers.ReadOnlyField):
    """A sum of amounts as a decimal string, because a JSON number above 2^53 loses digits in JavaScript."""

    def to_representation(self, value: int | Decimal) -> str:
        return str(int(value))


class CurrencyCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = super().to_internal_value(data)
        if code not in CURRENCIES:
            raise serializers.ValidationError("Expected an upper-case ISO 4217 currency code.", code="invalid")
        return code


class CurrencySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    minor_digit_count = serializers.IntegerField()
