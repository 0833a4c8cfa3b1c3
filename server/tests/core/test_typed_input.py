from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from dealerlane.core import fields
from dealerlane.core.money import calculate_discount_percent


def parse_value(field_type, value):
    return TypeAdapter(field_type).validate_python(value)


@pytest.mark.parametrize(
    ("field_type", "typed", "expected"),
    [
        (fields.Amount, "１２。５", Decimal("12.50")),
        (fields.Amount, "1,200.50", Decimal("1200.50")),
        (fields.Amount, "1，200", Decimal("1200.00")),
        (fields.Amount, "¥ 80", Decimal("80.00")),
        (fields.Amount, "￥80元", Decimal("80.00")),
        (fields.Amount, 12.5, Decimal("12.50")),
        (fields.SignedAmount, "−¥5", Decimal("-5.00")),
        (fields.Quantity, "１,２００", 1200),
        (fields.Quantity, " 12\u200b", 12),
        (fields.TaxId, "９１330100-ma0000001f", "91330100MA0000001F"),
        (fields.Mobile, "+86 138-0013-8000", "13800138000"),
        (fields.Mobile, "\u202a(+86) 138\u20110013\u20118000\u202c", "13800138000"),
        (fields.Mobile, "+852 5123 4567", "+85251234567"),
        (fields.Account, " Ｃhen.Wei ", "chen.wei"),
        (fields.Account, "138 0013 8000", "13800138000"),
        (fields.Name, " 华东\u3000 电气\n", "华东 电气"),
        (fields.Password, " Ｐass word ", " Ｐass word "),
    ],
)
def test_typed_value_equals_clean_value(field_type, typed, expected):
    assert parse_value(field_type, typed) == expected


@pytest.mark.parametrize(
    ("field_type", "typed", "expected_type"),
    [
        (fields.Amount, "1,2", "ambiguousNumber"),
        (fields.Amount, "1.200,50", "notANumber"),
        (fields.Amount, "1.005", "tooManyDecimals"),
        (fields.Amount, "1e3", "notANumber"),
        (fields.Amount, "NaN", "notANumber"),
        (fields.Amount, True, "notANumber"),
        (fields.Amount, "10000000000", "less_than_equal"),
        (fields.Quantity, "1.5", "notAnInteger"),
        (fields.Quantity, "1.000", "ambiguousNumber"),
        (fields.Quantity, 0, "greater_than_equal"),
        (fields.Quantity, 1_000_000, "less_than_equal"),
        (fields.TaxId, "1234567", "invalidTaxId"),
        (fields.Mobile, "1380013800", "invalidMobile"),
        (fields.Name, "a\x00b", "invalidCharacter"),
        (fields.Reason, " \u200b\u3000", "string_too_short"),
        (fields.BusinessDate, 86400, "invalidDate"),
    ],
)
def test_bad_value_is_refused_with_its_cause(field_type, typed, expected_type):
    with pytest.raises(ValidationError) as error:
        parse_value(field_type, typed)

    assert error.value.errors()[0]["type"] == expected_type


def test_discount_rounds_half_up():
    assert calculate_discount_percent(Decimal(800), Decimal(799)) == Decimal("0.13")
