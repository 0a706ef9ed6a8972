from decimal import Decimal

import pytest
from rest_framework.exceptions import ValidationError

from apps.common.money import (
    CURRENCIES,
    MAX_AMOUNT_MINOR,
    AmountMinorField,
    AmountSumField,
    CurrencyCodeField,
    format_money,
)


@pytest.mark.parametrize(("code", "expected_count"), [("USD", 2), ("JPY", 0), ("IQD", 3), ("HUF", 2), ("COP", 2)])
def test_minor_digits_follow_iso_4217(code, expected_count):
    assert CURRENCIES[code].minor_digit_count == expected_count


@pytest.mark.parametrize("code", ["usd", "XAU", "XXX", "USN", "DOLLAR"])
def test_code_outside_the_currency_table_is_refused(code):
    with pytest.raises(ValidationError):
        CurrencyCodeField().run_validation(code)


@pytest.mark.parametrize("amount_minor", [-1, MAX_AMOUNT_MINOR + 1, 19.99, "1e3"])
def test_amount_that_is_not_an_integer_in_range_is_refused(amount_minor):
    with pytest.raises(ValidationError):
        AmountMinorField().run_validation(amount_minor)


def test_sum_above_the_safe_integer_range_is_serialized_exactly():
    assert AmountSumField().to_representation(Decimal(2**53 + 1)) == "9007199254740993"


@pytest.mark.parametrize(
    ("amount_minor", "currency", "language", "expected_text"),
    [
        (300000, "USD", "en", "3,000.00 USD"),
        (150050, "EUR", "es", "1\xa0500,50 EUR"),
        (1500, "JPY", "en", "1,500 JPY"),
        (5, "JOD", "en", "0.005 JOD"),
        (999 * MAX_AMOUNT_MINOR - 1, "USD", "en", "9,989,999,999,999.99 USD"),
    ],
)
def test_amount_is_formatted_for_the_language(amount_minor, currency, language, expected_text):
    assert format_money(amount_minor=amount_minor, currency=currency, language=language) == expected_text
